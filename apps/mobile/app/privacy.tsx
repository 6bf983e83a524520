import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/settings';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen document="privacy" />;
}
