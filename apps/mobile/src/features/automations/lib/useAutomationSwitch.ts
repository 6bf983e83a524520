import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Automation } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { getReportableError } from '@/store/scenes/authorizeActions';
import { useToast } from '@/ui/Toast';

interface AutomationSwitch {
  /** The requested state while the request runs, and otherwise the saved one. */
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useAutomationSwitch(automation: Automation): AutomationSwitch {
  const { t } = useTranslation();
  const { automations } = useStores();
  const showToast = useToast();
  const [request, setRequest] = useState<{ isEnabled: boolean } | null>(null);

  return {
    isEnabled: request?.isEnabled ?? automation.enabled,
    async setEnabled(isEnabled) {
      const ownRequest = { isEnabled };
      setRequest(ownRequest);
      const error = getReportableError(
        await automations.setAutomationEnabled(automation.id, isEnabled),
      );
      setRequest((latestRequest) => (latestRequest === ownRequest ? null : latestRequest));
      if (error) showToast({ message: formatEditError(error, t), tone: 'danger' });
    },
  };
}
