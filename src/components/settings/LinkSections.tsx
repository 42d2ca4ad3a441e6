import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useServices } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';

export function EditsSection(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <SettingsSection title="Exports and edits">
      <ListGroup>
        <ListRow
          icon={Layers}
          label="Overlay defaults"
          onPress={() => navigate('OverlayDefaults')}
        />
        <ListRow icon={Share} label="Export history" onPress={() => navigate('ExportHistory')} />
        <ListRow
          icon={MapPinCheck}
          label="Correction history"
          onPress={() => navigate('CorrectionHistory')}
        />
      </ListGroup>
    </SettingsSection>
  );
}

export function AboutSection(): ReactElement {
  const { navigate } = useNavigation();
  const { version } = useServices().config;
  return (
    <SettingsSection title="About" note={`Pacepin ${version}`}>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.info}
          label="Privacy"
          description="No account, and no photos or workouts uploaded to us."
          onPress={() => navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          iconColor={colors.info}
          label="Terms of use"
          onPress={() => navigate('Terms')}
        />
        <ListRow
          icon={Scale}
          iconColor={colors.info}
          label="Licences and credits"
          onPress={() => navigate('Licenses')}
        />
      </ListGroup>
    </SettingsSection>
  );
}
