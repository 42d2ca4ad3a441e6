import type { ReactElement } from 'react';
import { SCENARIO_CHOICES, type ChoiceName, type Scenario } from '../preview/scenario';

const GROUPS: Record<string, ChoiceName[]> = {
  Device: ['platform', 'library', 'onboarding', 'units', 'network', 'latency', 'storage'],
  'Workouts and media': ['health', 'routes', 'photos', 'writes', 'maps'],
  'Exports and purchases': ['clip', 'exports', 'pro', 'billing'],
};

/** `needConsent` becomes "Need consent". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return { ios: 'iOS', wifi: 'Wi-Fi' }[identifier] ?? words[0].toUpperCase() + words.slice(1);
}

export interface ScenarioFieldsProps {
  scenario: Scenario;
  onChange: (name: ChoiceName, value: string) => void;
}

export function ScenarioFields({ scenario, onChange }: ScenarioFieldsProps): ReactElement[] {
  return Object.entries(GROUPS).map(([title, names]) => (
    <section key={title}>
      <h2>{title}</h2>
      {names.map(name => (
        <label key={name} className="row">
          {formatIdentifier(name)}
          <select
            value={scenario[name]}
            data-changed={scenario[name] !== SCENARIO_CHOICES[name][0]}
            onChange={event => onChange(name, event.target.value)}
          >
            {SCENARIO_CHOICES[name].map(choice => (
              <option key={choice} value={choice}>
                {formatIdentifier(choice)}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  ));
}
