import type { HapticKind, Haptics } from '../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredKinds: HapticKind[] = [];

  trigger(kind: HapticKind): void {
    this.triggeredKinds.push(kind);
  }
}
