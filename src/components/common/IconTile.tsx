import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';

export interface IconTileProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function IconTile({
  icon: Icon,
  color = colors.action,
  size = 44,
}: IconTileProps): ReactElement {
  const backgroundColor = withOpacity(color);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon size={Math.round(size * 0.5)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
