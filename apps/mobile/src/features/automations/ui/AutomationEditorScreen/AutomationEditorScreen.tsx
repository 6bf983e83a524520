import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { EVERY_DAY } from '@/domain/automation/schedule';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';

import { useAutomationDescriber } from '../../lib/useAutomationDescriber';
import { AutomationDetailScreen } from '../AutomationDetailScreen';
import { AutomationForm } from './AutomationForm';

interface AutomationEditorScreenProps {
  /** Absent for a new automation. */
  automationId?: string;
  /** The scene that a new automation starts with. */
  sceneId?: string;
}

const DEFAULT_SCHEDULE = { time: '07:00', days: EVERY_DAY };

export function AutomationEditorScreen({
  automationId,
  sceneId = '',
}: AutomationEditorScreenProps): ReactElement {
  const index = useHomeIndex();
  const selectedHome = useSelectedHome();
  const describeAutomation = useAutomationDescriber();
  const automation = index.automationsById.get(automationId ?? '');
  const homeId = (automation ?? index.scenesById.get(sceneId))?.homeId;
  const home = index.homesById.get(homeId ?? '') ?? selectedHome;
  const hasScenes = useVisibleScenes(home?.id ?? '').length > 0;

  if (automationId !== undefined) {
    const settings = automation && describeAutomation(automation).settings;
    return settings && home?.isAdministrator ? (
      <AutomationForm
        key={automationId}
        home={home}
        automation={automation}
        initialSettings={settings}
      />
    ) : (
      <AutomationDetailScreen automationId={automationId} />
    );
  }

  if (!home?.isAdministrator) return <Redirect href="/scenes" />;
  return (
    <AutomationForm
      key={home.id}
      home={home}
      initialSettings={{
        schedule: DEFAULT_SCHEDULE,
        action: hasScenes ? { kind: 'scene', sceneId } : { kind: 'targets', actions: [] },
      }}
    />
  );
}
