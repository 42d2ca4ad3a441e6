import type { ReactElement } from 'react';
import { DocumentView } from '../components/settings/DocumentView';
import { buildPrivacySections } from '../components/settings/privacySections';
import { usePlatformNames } from '../components/settings/usePlatformNames';

export function PrivacyScreen(): ReactElement {
  return (
    <DocumentView
      title="Privacy"
      headline="Your data stays with you"
      summary="Pacepin has no account and no server. Your workouts, photos and videos are never uploaded to us."
      sections={buildPrivacySections(usePlatformNames())}
    />
  );
}
