import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { Workout } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsExportAllowed } from '../../store/unlocks/unlocks';
import { UnlockSheet } from './UnlockSheet';

export interface ExportGate {
  /** Calls `onAllowed` now if export is allowed, else after the user unlocks or buys Pro. */
  requestExport: (onAllowed: () => void) => void;
  /** The caller renders this. */
  unlockSheet: ReactElement | null;
}

interface GateRequest {
  onAllowed: () => void;
  isPaywallRequested: boolean;
}

/** A request ends when the sheet or the Paywall closes: it continues then, or never. */
export function useExportGate(workout: Workout): ExportGate {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector(state => selectIsExportAllowed(state, workout));
  const [request, setRequest] = useState<GateRequest | null>(null);
  const paywallCloseHandlerRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const handlePaywallClosed = paywallCloseHandlerRef.current;
      paywallCloseHandlerRef.current = null;
      handlePaywallClosed?.();
    }, []),
  );

  // Reads the store, because a caller can hold these functions across a change of entitlement.
  const isAllowedNow = (): boolean =>
    dispatch((_dispatch, getState) => selectIsExportAllowed(getState(), workout));

  const requestExport = (onAllowed: () => void): void => {
    if (isAllowedNow()) {
      onAllowed();
    } else {
      setRequest({ onAllowed, isPaywallRequested: false });
    }
  };

  const handleSheetClosed = (
    { onAllowed, isPaywallRequested }: GateRequest,
    wasDismissed: boolean,
  ): void => {
    const continueIfAllowed = (): void => (isAllowedNow() ? onAllowed() : undefined);
    setRequest(null);
    if (isPaywallRequested) {
      paywallCloseHandlerRef.current = continueIfAllowed;
      navigation.navigate('Paywall');
    } else if (!wasDismissed) {
      continueIfAllowed();
    }
  };

  const unlockSheet = request && (
    <UnlockSheet
      workout={workout}
      isOpen={!isAllowed && !request.isPaywallRequested}
      onRequestPaywall={() => setRequest({ ...request, isPaywallRequested: true })}
      onClosed={wasDismissed => handleSheetClosed(request, wasDismissed)}
    />
  );
  return { requestExport, unlockSheet };
}
