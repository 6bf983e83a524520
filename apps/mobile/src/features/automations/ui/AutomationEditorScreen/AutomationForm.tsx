import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHubProblem, type AutomationSettings } from '@/domain/automation/automationRules';
import type { Automation, Home } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useGoBack } from '@/hooks/useGoBack';
import { useStores } from '@/store/contexts';
import type { EditError } from '@/store/home/createHomeEditStore';
import { getReportableError } from '@/store/scenes/authorizeActions';
import { Button } from '@/ui/Button';
import { useDiscardPrompt } from '@/ui/DiscardPrompt';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { ScrollScreen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';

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
  const showToast = useToast();
  const goBack = useGoBack();
  const { fields, settings, hasChanges, updateFields } = useAutomationForm(initialSettings);
  const { discardPrompt, leaveWithoutPrompt } = useDiscardPrompt(hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<EditError | 'noDays' | null>(null);

  function changeFields(changes: Partial<AutomationFields>): void {
    setError(null);
    updateFields(changes);
  }

  async function saveAutomation(): Promise<void> {
    if (settings.schedule.days.length === 0) {
      setError('noDays');
      return;
    }
    setIsSaving(true);
    const automationId = automation?.id ?? null;
    const result = await automations.saveAutomation({ homeId: home.id, automationId, ...settings });
    setIsSaving(false);
    setError(getReportableError(result));
    if (!result.isSaved) return;
    showToast({ message: t('automations.editor.saved'), tone: 'success' });
    leaveWithoutPrompt(goBack);
  }

  function formatError(reason: EditError | 'noDays'): string {
    if (reason === 'noDays') return t('automations.editor.noDays');
    if (reason !== 'emptyScene') return formatEditError(reason, t);
    return t(
      fields.actionKind === 'scene' ? 'automations.editor.noScene' : 'automations.editor.noTargets',
    );
  }

  return (
    <ScrollScreen
      title={t(automation ? 'automations.editor.editTitle' : 'automations.editor.newTitle')}
      footer={
        <>
          {error && <NoticeBanner tone="danger" message={formatError(error)} />}
          <Button
            label={t('automations.editor.save')}
            isBusy={isSaving}
            onPress={() => void saveAutomation()}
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
