import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppErrorBoundary } from './src/components/common/AppErrorBoundary';
import { DamagedDataSheet } from './src/components/common/DamagedDataSheet';
import { LaunchGate } from './src/components/common/LaunchGate';
import { ToastProvider } from './src/components/common/ToastProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/AppServices';
import { getAppRuntime } from './src/store/appRuntime';
import { DependenciesContext } from './src/store/hooks';
import { colors } from './src/theme/colors';

export interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  const { dependencies, store } = getAppRuntime(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <Provider store={store}>
            <LaunchGate>
              <AppErrorBoundary>
                <ToastProvider>
                  <AppNavigator />
                  <DamagedDataSheet />
                </ToastProvider>
              </AppErrorBoundary>
            </LaunchGate>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
