import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonVariant } from '../common/Button';
import { Sheet } from '../common/Sheet';

export interface DecisionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  children?: ReactNode;
  /** Called once, after the sheet has left the screen, so that a system prompt can follow. */
  onDecided: (isConfirmed: boolean) => void;
}

/** Opens when it mounts. The caller unmounts it in `onDecided`. */
export function DecisionSheet({
  confirmLabel,
  confirmVariant,
  cancelLabel = 'Cancel',
  onDecided,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  return (
    <Sheet
      {...sheetProps}
      isOpen={isConfirmed === null}
      onClosed={() => onDecided(isConfirmed === true)}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            onPress={() => setIsConfirmed(true)}
          />
          <Button label={cancelLabel} variant="quiet" onPress={() => setIsConfirmed(false)} />
        </>
      }
    />
  );
}
