import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAutomationScenes } from '@/domain/automation/automationRules';
import type { Automation, Home } from '@/domain/home/types';
import { formatActionCount, ProNotice, TargetListEditor } from '@/features/targets';
import { useHomeIndex } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SegmentedChips } from '@/ui/SegmentedChips';

import type { AutomationFields } from '../../lib/useAutomationForm';

interface ActionSectionProps {
  home: Home;
  automation: Automation | undefined;
  fields: AutomationFields;
  onChange: (changes: Partial<AutomationFields>) => void;
}

export function ActionSection({
  home,
  automation,
  fields,
  onChange,
}: ActionSectionProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const scenes = useVisibleScenes(home.id);
  const [isChoosing, setIsChoosing] = useState(false);

  const chosenScene = scenes.find(({ id }) => id === fields.sceneId);
  const backingScene =
    automation &&
    getAutomationScenes(index, automation).find(
      ({ id }) => !scenes.some((scene) => scene.id === id),
    );
  const targetSet = {
    actions: fields.actions,
    unsupportedActionCount: backingScene?.unsupportedActionCount ?? 0,
  };
  const actionSet = fields.actionKind === 'scene' ? chosenScene : targetSet;

  return (
    <>
      <Card>
        <AppText role="heading" variant="label">
          {t('automations.editor.action')}
        </AppText>
        <SegmentedChips
          label={t('automations.editor.action')}
          options={[
            { value: 'scene', label: t('automations.editor.runScene') },
            { value: 'targets', label: t('automations.editor.setAccessories') },
          ]}
          value={fields.actionKind}
          onChange={(actionKind) => onChange({ actionKind })}
        />
        {fields.actionKind === 'scene' && (
          <ListRow
            variant="card"
            title={chosenScene?.name ?? t('automations.editor.chooseScene')}
            subtitle={
              scenes.length === 0
                ? t('scenes.empty.title')
                : chosenScene && formatActionCount(chosenScene, index, t)
            }
            icon={chosenScene?.icon ?? 'play-outline'}
            iconTone={chosenScene ? 'accent' : 'neutral'}
            isDisabled={scenes.length === 0}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Card>
      {fields.actionKind === 'targets' && (
        <TargetListEditor
          home={home}
          actionSet={targetSet}
          onChange={(actions) => onChange({ actions })}
        />
      )}
      {actionSet && <ProNotice actionSet={actionSet} message={t('automations.needsPro')} />}
      <ActionMenuSheet
        isOpen={isChoosing}
        title={t('automations.editor.chooseScene')}
        actions={scenes.map((scene) => ({
          label: scene.name,
          subtitle: formatActionCount(scene, index, t),
          icon: scene.icon,
          isSelected: scene === chosenScene,
          onPress: () => onChange({ sceneId: scene.id }),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
