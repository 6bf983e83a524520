import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHubProblem, type AutomationSettings } from '@/domain/automation/automationRules';
import type { Automation, Home } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useDraftSave } from '@/features/targets';
import { useGoBack } from '@/hooks/useGoBack';
import { useStores } from '@/store/contexts';
import type { EditError } from '@/store/home/createHomeEditStore';
import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { ScrollScreen } from '@/ui/Screen';

import { useAutomationForm, type AutomationFields } from '../../lib/useAutomationForm';
import { DeleteAutomationRow } from '../DeleteAutomationRow';
import { HubNotice } from '../HubNotice';
import { ActionSection } from './ActionSection';
import { ScheduleSection } from './ScheduleSection';

interface AutomationFormProps {
  home: Home;
  /** Absent for a new automation. */
  automation?: Automation;
  initialSettings: AutomationSettings;
}

export function AutomationForm({
  home,
  automation,
  initialSettings,
}: AutomationFormProps): ReactElement {
  const { t } = useTranslation();
  const { automations } = useStores();
  const goBack = useGoBack();
  const { fields, settings, hasChanges, updateFields } = useAutomationForm(initialSettings);
  const automationId = automation?.id ?? null;

  function formatError(reason: EditError): string {
    if (settings.schedule.days.length === 0) return t('automations.editor.noDays');
    if (reason !== 'emptyScene') return formatEditError(reason, t);
    return t(
      fields.actionKind === 'scene' ? 'automations.editor.noScene' : 'automations.editor.noTargets',
    );
  }

  const { discardPrompt, leaveWithoutPrompt, isSaving, error, clearError, saveDraft } =
    useDraftSave({
      hasChanges,
      successMessage: t('automations.editor.saved'),
      sendDraft: () => automations.saveAutomation({ homeId: home.id, automationId, ...settings }),
      formatError,
      closeEditor: goBack,
    });

  function changeFields(changes: Partial<AutomationFields>): void {
    clearError();
    updateFields(changes);
  }

  return (
    <ScrollScreen
      title={t(automation ? 'automations.editor.editTitle' : 'automations.editor.newTitle')}
      footer={
        <>
          {error && <NoticeBanner tone="danger" message={error.message} />}
          <Button
            label={t('automations.editor.save')}
            isBusy={isSaving}
            onPress={() => void saveDraft()}
          />
        </>
      }
    >
      <HubNotice home={home} />
      <ScheduleSection
        fields={fields}
        schedule={settings.schedule}
        willRun={(automation?.enabled ?? true) && !getHubProblem(home)}
        onChange={changeFields}
      />
      <ActionSection home={home} automation={automation} fields={fields} onChange={changeFields} />
      {automation && (
        <DeleteAutomationRow
          automation={automation}
          onLeave={() => leaveWithoutPrompt(() => router.dismissTo('/scenes'))}
        />
      )}
      {discardPrompt}
    </ScrollScreen>
  );
}
