import type { ReactElement } from 'react';
import { useServices } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { usePermissionSummaries } from '../common/usePermissionSummaries';
import { SettingsSection } from './SettingsSection';

const ON_DEVICE_NOTE =
  'Only photos and videos stored on this device appear, so Pacepin never downloads originals. To use one that’s only in the cloud, download it in your photos app first.';

export function PermissionsSection(): ReactElement {
  const { hasCloudOriginals } = useServices().mediaLibrary.capabilities;
  const permissions = usePermissionSummaries();
  return (
    <SettingsSection title="Permissions" note={hasCloudOriginals ? undefined : ON_DEVICE_NOTE}>
      <ListGroup>
        {permissions.map(({ name, icon, level, description, action }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={level === 'granted' ? colors.action : colors.warning}
            label={name}
            description={
              level === 'notRequested' ? 'Not connected yet. Tap to set up.' : description
            }
            onPress={action?.onPress}
          />
        ))}
      </ListGroup>
    </SettingsSection>
  );
}
