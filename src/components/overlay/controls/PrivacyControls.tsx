import type { ReactElement } from 'react';
import { formatQuantity, formatSeparation } from '../../../domain/format/quantities';
import { HIDDEN_END_RADIUS_M } from '../../../domain/route/trimming';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/settings';
import { colors } from '../../../theme/colors';
import { AppText } from '../../common/AppText';
import { ListGroup } from '../../common/ListGroup';
import { SwitchRow } from '../../common/SwitchRow';
import type { ControlsProps } from './types';

export function PrivacyControls({ prefs, onChange }: ControlsProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const radius = formatQuantity(formatSeparation(HIDDEN_END_RADIUS_M, unitSystem));
  return (
    <>
      <ListGroup>
        <SwitchRow
          label="Hide start and end"
          description={`Leaves out ${radius} at each end, so the route doesn’t lead to your door.`}
          isOn={prefs.hideRouteEnds}
          onChange={hideRouteEnds => onChange({ hideRouteEnds })}
        />
      </ListGroup>
      <AppText variant="caption" color={colors.muted}>
        Saved overlays keep their date and carry no GPS data. Anyone who sees one can still
        recognise places on its map.
      </AppText>
    </>
  );
}
