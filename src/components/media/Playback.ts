import { useMemo, useSyncExternalStore } from 'react';
import { clampNumber } from '../../domain/math';

export interface PlaybackState {
  isPlaying: boolean;
  playheadS: number;
  /** The latest position that the user asked for. A new object on each request. */
  seekRequest: { timeS: number } | null;
}

/** One video's playhead, kept outside React so that only its subscribers render while it moves. */
export class Playback {
  readonly durationS: number;
  private state: PlaybackState = { isPlaying: false, playheadS: 0, seekRequest: null };
  private readonly listeners = new Set<() => void>();

  constructor(durationS: number) {
    this.durationS = durationS;
  }

  readonly getState = (): PlaybackState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly togglePlayback = (): void => {
    const { isPlaying, playheadS } = this.state;
    if (!isPlaying && playheadS >= this.durationS) {
      this.seekTo(0);
    }
    this.updateState({ isPlaying: !isPlaying });
  };

  readonly pausePlayback = (): void => this.updateState({ isPlaying: false });

  /** Also pauses, so that the player's progress does not fight the scrubber. */
  readonly seekTo = (timeS: number): void => {
    const playheadS = clampNumber(timeS, 0, this.durationS);
    this.updateState({ isPlaying: false, playheadS, seekRequest: { timeS: playheadS } });
  };

  /** Ignored while paused, when a player can still report its position from before a seek. */
  readonly reportProgress = (timeS: number): void => {
    if (this.state.isPlaying) {
      this.updateState({ playheadS: Math.min(timeS, this.durationS) });
    }
  };

  readonly reportEnd = (): void => {
    if (this.state.isPlaying) {
      this.updateState({ isPlaying: false, playheadS: this.durationS });
    }
  };

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}

/** The caller does not render again during playback. `durationS` is null for a photo. */
export function usePlayback(durationS: number | null): Playback {
  return useMemo(() => new Playback(durationS ?? 0), [durationS]);
}

/** Renders the caller again whenever the result of `select` changes. */
export function usePlaybackValue<Value>(
  playback: Playback,
  select: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()));
}
