import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToggleWrite } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import type { HealthIssue } from '@/domain/health/types';
import type { Accessory, Automation } from '@/domain/home/types';
import { useControlWriter } from '@/features/controls';
import { useStores } from '@/store/contexts';
import type { ButtonAction } from '@/ui/Button';
import { useToast } from '@/ui/Toast';

const SAMPLE_COUNT = 4;

function openAutomation({ id: automationId }: Automation): void {
  router.push(
    { pathname: '/automations/[automationId]', params: { automationId } },
    { withAnchor: true },
  );
}

/** The one action that `issue` offers. */
export function useIssueAction(issue: HealthIssue): ButtonAction {
  const { t } = useTranslation();
  const { home, reader, values } = useStores();
  const writeControl = useControlWriter();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  function createBusyAction(label: string, run: () => Promise<void>): ButtonAction {
    const onPress = (): void => {
      setIsBusy(true);
      void run().finally(() => setIsBusy(false));
    };
    return { label, isBusy, onPress };
  }

  function openAccessory({ id: accessoryId }: Accessory, control?: Control): void {
    const [mainControl] = home.getIndex().controlsByAccessoryId.get(accessoryId) ?? [];
    const serviceId = (control ?? mainControl)?.serviceId;
    if (serviceId) router.push({ pathname: '/accessory/[serviceId]', params: { serviceId } });
    else router.push({ pathname: '/diagnostics/[accessoryId]', params: { accessoryId } });
  }

  async function checkAgain(subject: Accessory, accessories: Accessory[]): Promise<void> {
    const { controlsByAccessoryId } = home.getIndex();
    const readableIds = accessories
      .map(({ id }) => id)
      .filter((id) => controlsByAccessoryId.has(id));
    // A few answers decide the result. A burst of reads would overload a bridge.
    const sampleIds = readableIds.slice(0, SAMPLE_COUNT);
    await Promise.all([home.reloadHomes(), ...sampleIds.map(reader.refreshAccessory)]);
    const isResponding = (sampleIds.length > 0 ? sampleIds : [subject.id]).some((id) =>
      values.live.isResponding(id),
    );
    if (isResponding) reader.queueRefresh(readableIds.slice(SAMPLE_COUNT));
    const name = subject.name.trim();
    showToast(
      isResponding
        ? { message: t('health.responding', { name }), tone: 'success' }
        : { message: t('health.stillSilent', { name }) },
    );
  }

  async function lockAgain(lock: Control): Promise<void> {
    const write = getToggleWrite(lock, false);
    if (write) await writeControl([write]);
  }

  switch (issue.type) {
    case 'jammed':
      return createBusyAction(t('health.lockAgain'), () => lockAgain(issue.control));
    case 'noResponse':
      return createBusyAction(t('health.checkAgain'), () =>
        checkAgain(issue.accessory, [issue.accessory]),
      );
    case 'bridgeDown':
      return createBusyAction(t('health.checkAgain'), () =>
        checkAgain(issue.accessory, issue.bridgedAccessories),
      );
    case 'automationConflict':
      return {
        label: t('health.showAutomation'),
        onPress: () => openAutomation(issue.automations[1]),
      };
    case 'automationsBlocked': {
      const [automation, ...otherAutomations] = issue.automations;
      return automation && otherAutomations.length === 0
        ? { label: t('health.showAutomation'), onPress: () => openAutomation(automation) }
        : {
            label: t('health.showAutomations'),
            onPress: () =>
              router.navigate({ pathname: '/scenes', params: { segment: 'automations' } }),
          };
    }
    default:
      return {
        label: t('health.showAccessory'),
        onPress: () =>
          openAccessory(issue.accessory, 'control' in issue ? issue.control : undefined),
      };
  }
}
