import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/ui/Screen';

export default function SensorsIndexRoute(): ReactElement {
  const { t } = useTranslation();

  return <ScrollScreen variant="root" title={t('shell.tabs.sensors')} />;
}
