import type { ReactElement } from 'react';
import { DocumentView } from '../components/settings/DocumentView';
import { buildTermsSections } from '../components/settings/termsSections';
import { usePlatformNames } from '../components/settings/usePlatformNames';

export function TermsScreen(): ReactElement {
  return (
    <DocumentView
      title="Terms of use"
      headline="The terms, in plain words"
      summary="These apply when you use Pacepin or buy Pro."
      sections={buildTermsSections(usePlatformNames())}
    />
  );
}
