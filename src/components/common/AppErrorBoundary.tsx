import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { Screen } from './Screen';
import { StatusView } from './StatusView';

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={error => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <StatusView
        icon={TriangleAlert}
        iconColor={colors.error}
        title="Something went wrong"
        message="Pacepin couldn’t show this screen. Your workouts and photos are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
