export type HapticKind = 'adjustment' | 'commit' | 'success';

export interface Haptics {
  trigger(kind: HapticKind): void;
}
