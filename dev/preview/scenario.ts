/** Each URL parameter and its values. The first value is the default. */
export const SCENARIO_CHOICES = {
  library: ['sample', 'large', 'empty'],
  platform: ['ios', 'android'],
  onboarding: ['firstVisit', 'done'],
  units: ['metric', 'imperial'],
  network: ['wifi', 'cellular', 'offline'],
  latency: ['none', 'slow'],
  health: [
    'granted',
    'denied',
    'unavailable',
    'updateRequired',
    'historyLimited',
    'locked',
    'failing',
  ],
  routes: ['available', 'needConsent', 'consentDeclined', 'late', 'failing'],
  photos: ['full', 'limited', 'denied', 'locationUnreadable', 'noThumbnails', 'failing'],
  writes: ['succeed', 'slow', 'partialFailure', 'declined', 'interrupted'],
  maps: ['available', 'noKey', 'noTiles'],
  pro: ['none', 'monthly', 'lifetime'],
  billing: ['succeed', 'slow', 'offline', 'cancel', 'pending'],
  clip: ['short', 'long'],
  exports: [
    'succeed',
    'slow',
    'downloadFailure',
    'encoderFailure',
    'encoderFallback',
    'storageFull',
  ],
  storage: ['working', 'full', 'unreadable'],
} as const;

const COUNT_NAMES = ['workouts', 'items', 'points'] as const;

export type ChoiceName = keyof typeof SCENARIO_CHOICES;

export type Scenario = { [Name in ChoiceName]: (typeof SCENARIO_CHOICES)[Name][number] } & {
  [Name in (typeof COUNT_NAMES)[number]]?: number;
};

export type ScenarioParams = Partial<Scenario>;

function parseChoice(name: string, choices: readonly string[], value: string | null): string {
  if (value !== null && !choices.includes(value)) {
    throw new Error(`URL parameter ${name} must be one of ${choices.join(', ')}; got "${value}"`);
  }
  return value ?? choices[0];
}

function parseCount(name: string, value: string | null): number | undefined {
  if (value !== null && !/^[1-9]\d*$/.test(value)) {
    throw new Error(`URL parameter ${name} must be a positive integer; got "${value}"`);
  }
  return value === null ? undefined : Number(value);
}

export function parseScenario(params: URLSearchParams): Scenario {
  return Object.fromEntries([
    ...Object.entries(SCENARIO_CHOICES).map(([name, choices]) => [
      name,
      parseChoice(name, choices, params.get(name)),
    ]),
    ...COUNT_NAMES.map(name => [name, parseCount(name, params.get(name))]),
  ]);
}
