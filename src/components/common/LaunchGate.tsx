import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { startApp, subscribeToDevice } from '../../store/lifecycle';
import { colors } from '../../theme/colors';
import { Screen } from './Screen';
import { StatusView } from './StatusView';

/** Renders `children` once stored data has loaded, so that nothing can overwrite it before. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'failed' | 'ready'>('loading');
  const launchApp = useCallback(() => {
    setStatus('loading');
    dispatch(startApp()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [dispatch]);

  useEffect(() => dispatch(subscribeToDevice()), [dispatch]);
  useEffect(launchApp, [launchApp]);

  if (status === 'ready') {
    return <>{children}</>;
  }
  return (
    <Screen>
      {status === 'failed' && (
        <StatusView
          icon={DatabaseBackup}
          iconColor={colors.error}
          title="Couldn’t open your saved data"
          message="Nothing was changed. Check that your device has free storage and that Pacepin is up to date."
          action={{ label: 'Try again', onPress: launchApp }}
        />
      )}
    </Screen>
  );
}
