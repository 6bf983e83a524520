import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/settings';

export default function TermsRoute(): ReactElement {
  return <LegalScreen document="terms" />;
}
