import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Touchable } from '../../common/Touchable';

const REPEAT_INTERVAL_MS = 120;

const UNITS = [
  { name: 'hour', symbol: 'h', stepS: 3600, modulus: Infinity },
  { name: 'minute', symbol: 'min', stepS: 60, modulus: 60 },
  { name: 'second', symbol: 's', stepS: 1, modulus: 60 },
];

export interface OffsetSteppersProps {
  offsetS: number;
  onStep: (stepS: number) => void;
}

export function OffsetSteppers({ offsetS, onStep }: OffsetSteppersProps): ReactElement {
  const sign = offsetS < 0 ? '−' : '+';
  return (
    <View style={styles.steppers}>
      {UNITS.map(({ name, symbol, stepS, modulus }) => {
        const count = Math.floor(Math.abs(offsetS) / stepS) % modulus;
        return (
          <Card key={name} style={styles.stepper}>
            <AppText variant="figure" isCentered style={styles.value}>
              {count === 0 ? 0 : `${sign}${count}`}
              <AppText
                variant="captionStrong"
                color={colors.muted}
                maxFontSizeMultiplier={1.3}
              >{` ${symbol}`}</AppText>
            </AppText>
            <View style={styles.buttons}>
              <StepButton
                icon={Minus}
                label={`One ${name} earlier`}
                onStep={() => onStep(-stepS)}
              />
              <View style={styles.divider} />
              <StepButton icon={Plus} label={`One ${name} later`} onStep={() => onStep(stepS)} />
            </View>
          </Card>
        );
      })}
    </View>
  );
}

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
}

/** Repeats while it is held. */
function StepButton({ icon: Icon, label, onStep }: StepButtonProps): ReactElement {
  const { haptics } = useServices();
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(timerRef.current), []);
  const takeStep = (): void => {
    haptics.trigger('adjustment');
    onStep();
  };
  return (
    <Touchable
      aria-label={label}
      onPress={takeStep}
      onLongPress={() => {
        takeStep();
        timerRef.current = setInterval(takeStep, REPEAT_INTERVAL_MS);
      }}
      onPressOut={() => clearInterval(timerRef.current)}
      style={styles.button}
    >
      <Icon size={20} color={colors.action} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  stepper: { flex: 1, justifyContent: 'space-between' },
  value: { paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  divider: { width: 1, backgroundColor: colors.hairline },
  button: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
