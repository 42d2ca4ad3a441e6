import { useServices } from '../../store/hooks';
import { HEALTH_PROVIDER_NAMES } from '../common/usePermissionActions';

/** As they appear inside a sentence. */
export interface PlatformNames {
  health: string;
  store: string;
}

export function usePlatformNames(): PlatformNames {
  const { provider } = useServices().healthSource;
  return {
    health: HEALTH_PROVIDER_NAMES[provider],
    store: provider === 'appleHealth' ? 'the App Store' : 'Google Play',
  };
}
