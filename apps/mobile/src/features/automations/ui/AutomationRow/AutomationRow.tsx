import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Automation } from '@/domain/home/types';
import { ListRow } from '@/ui/ListRow';

import { useAutomationDescriber } from '../../lib/useAutomationDescriber';

interface AutomationRowProps {
  automation: Automation;
  onPress?: () => void;
}

/** Names an automation among those of one scene. */
export function AutomationRow({ automation, onPress }: AutomationRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, triggerText } = useAutomationDescriber()(automation);

  return (
    <ListRow
      title={title}
      subtitle={triggerText}
      value={t(automation.enabled ? 'automations.on' : 'automations.off')}
      icon="clock-outline"
      iconTone={automation.enabled ? 'accent' : 'neutral'}
      onPress={onPress}
    />
  );
}
