import type { ActivityType } from './types';

export type SpeedDisplay = 'pace' | 'swimPace' | 'speed';

export interface Activity {
  /** As a list label: "Hike". */
  label: string;
  /** Inside a sentence: "Morning hike", "Unlock this hike". */
  noun: string;
  speedDisplay: SpeedDisplay;
}

export const ACTIVITIES: Record<ActivityType, Activity> = {
  running: { label: 'Run', noun: 'run', speedDisplay: 'pace' },
  walking: { label: 'Walk', noun: 'walk', speedDisplay: 'pace' },
  hiking: { label: 'Hike', noun: 'hike', speedDisplay: 'pace' },
  cycling: { label: 'Ride', noun: 'ride', speedDisplay: 'speed' },
  swimming: { label: 'Swim', noun: 'swim', speedDisplay: 'swimPace' },
  paddling: { label: 'Paddle', noun: 'paddle', speedDisplay: 'speed' },
  rowing: { label: 'Row', noun: 'row', speedDisplay: 'speed' },
  skiing: { label: 'Ski', noun: 'ski', speedDisplay: 'speed' },
  snowboarding: { label: 'Snowboard', noun: 'snowboard session', speedDisplay: 'speed' },
  skating: { label: 'Skate', noun: 'skate', speedDisplay: 'speed' },
  wheelchair: { label: 'Wheelchair', noun: 'wheelchair workout', speedDisplay: 'speed' },
  climbing: { label: 'Climb', noun: 'climb', speedDisplay: 'speed' },
  strength: { label: 'Strength', noun: 'strength workout', speedDisplay: 'speed' },
  yoga: { label: 'Yoga', noun: 'yoga session', speedDisplay: 'speed' },
  other: { label: 'Workout', noun: 'workout', speedDisplay: 'speed' },
};
