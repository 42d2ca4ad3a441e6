import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';

/** Large variants grow less, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  headline: 1.5,
  figure: 1.5,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.title,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[typography[variant], { color, textAlign }, style]}
    />
  );
}
