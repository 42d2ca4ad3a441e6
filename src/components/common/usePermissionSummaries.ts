import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Image from 'lucide-react-native/icons/image';
import type { HealthStatus } from '../../services/HealthSource';
import type { MediaStatus } from '../../services/MediaLibrary';
import { selectHealthStatus, selectMediaStatus } from '../../store/deviceSlice';
import { useAppSelector, useServices } from '../../store/hooks';
import type { ActionDescription } from './StatusView';
import { useMediaAccessActions } from './useMediaAccessActions';
import {
  HEALTH_PROVIDER_NAMES,
  usePermissionActions,
  type PermissionActions,
} from './usePermissionActions';

interface PermissionState {
  level: 'notRequested' | 'granted' | 'partial' | 'blocked';
  description: string;
  /** Null when the user can do nothing about the state. */
  action: ActionDescription | null;
}

export interface PermissionSummary extends PermissionState {
  name: string;
  icon: LucideIcon;
}

const HEALTH_PURPOSE = 'Reads your workouts and routes. Never\u00A0writes.';
const MEDIA_PURPOSE = 'Finds what you shot on the way. Changes only what you confirm.';

/** The health and photo permissions, each with its state in the user's words and a next step. */
export function usePermissionSummaries(): PermissionSummary[] {
  const { provider } = useServices().healthSource;
  const health = useAppSelector(selectHealthStatus);
  const media = useAppSelector(selectMediaStatus);
  const actions = usePermissionActions();
  const { allowLocations } = useMediaAccessActions();
  return [
    { name: HEALTH_PROVIDER_NAMES[provider], icon: HeartPulse, ...describeHealth(health, actions) },
    { name: 'Photos', icon: Image, ...describeMedia(media, actions, allowLocations) },
  ];
}

function describeHealth(status: HealthStatus, actions: PermissionActions): PermissionState {
  const settingsAction = { label: 'Open Settings', onPress: actions.openHealthSettings };
  switch (status.access) {
    case 'notRequested':
      return {
        level: 'notRequested',
        description: HEALTH_PURPOSE,
        action: { label: 'Continue', onPress: actions.requestHealth },
      };
    case 'unavailable':
      return {
        level: 'blocked',
        description: 'Not available on this device, so there are no workouts to read.',
        action: null,
      };
    case 'providerUpdateRequired':
      return {
        level: 'blocked',
        description: 'It needs an update before Pacepin can read your workouts.',
        action: { label: 'Update', onPress: actions.openHealthSettings },
      };
    case 'denied':
      return {
        level: 'blocked',
        description: 'Access is off, so Pacepin can’t list your workouts.',
        action: settingsAction,
      };
    case 'requested':
    case 'granted':
      return status.isHistoryLimited
        ? {
            level: 'partial',
            description: 'Only recent workouts are shared.',
            action: settingsAction,
          }
        : { level: 'granted', description: HEALTH_PURPOSE, action: settingsAction };
  }
}

function describeMedia(
  status: MediaStatus,
  actions: PermissionActions,
  allowLocations: ActionDescription,
): PermissionState {
  const settingsAction = { label: 'Open Settings', onPress: actions.openMediaSettings };
  switch (status.access) {
    case 'notRequested':
      return {
        level: 'notRequested',
        description: MEDIA_PURPOSE,
        action: { label: 'Continue', onPress: actions.requestMedia },
      };
    case 'denied':
      return {
        level: 'blocked',
        description: 'Access is off, so nothing can be matched to your workouts.',
        action: settingsAction,
      };
    case 'limited':
      return {
        level: 'partial',
        description: 'Only the photos you selected are matched.',
        action: { label: 'Manage', onPress: actions.manageSelection },
      };
    case 'full':
      return status.canReadLocations
        ? { level: 'granted', description: MEDIA_PURPOSE, action: settingsAction }
        : {
            level: 'partial',
            description: 'Photo locations are hidden, so they can’t be fixed.',
            action: allowLocations,
          };
  }
}
