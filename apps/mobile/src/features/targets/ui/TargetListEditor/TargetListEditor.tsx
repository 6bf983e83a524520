import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home, SceneAction } from '@/domain/home/types';
import {
  groupActionsByControl,
  replaceControlActions,
  type ActionSet,
} from '@/domain/scene/sceneActions';
import { formatControlName, TargetEditor } from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { ControlPickerSheet } from '../ControlPickerSheet';
import { TargetList } from '../TargetList';

interface TargetListEditorProps {
  home: Home;
  actionSet: ActionSet;
  onChange: (actions: SceneAction[]) => void;
}

/** Edits a draft of accessory targets. It never writes to an accessory. */
export function TargetListEditor({
  home,
  actionSet,
  onChange,
}: TargetListEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedServiceId, setEditedServiceId] = useState<string | null>(null);
  const { actions } = actionSet;
  const targets = groupActionsByControl(useHomeIndex(), actions);
  const edited = targets.find(({ control }) => control.serviceId === editedServiceId);

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('scenes.targets.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <TargetList
        actionSet={actionSet}
        footer={t('scenes.targets.listHint')}
        onSelect={(control) => setEditedServiceId(control.serviceId)}
        onRemove={(control) => onChange(replaceControlActions(actions, control, []))}
      />
      {targets.length === 0 && (
        <AppText variant="caption" tone="secondary">
          {t('scenes.targets.emptyHint')}
        </AppText>
      )}
      <ControlPickerSheet
        isOpen={isPickerOpen}
        home={home}
        actions={actions}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
      <Sheet
        isOpen={edited !== undefined}
        title={edited ? formatControlName(edited.control, t) : ''}
        subtitle={t('scenes.targets.editHint')}
        footer={<Button label={t('common.done')} onPress={() => setEditedServiceId(null)} />}
        onClose={() => setEditedServiceId(null)}
      >
        {edited && (
          <TargetEditor
            control={edited.control}
            actions={edited.actions}
            onChange={(controlActions) =>
              onChange(replaceControlActions(actions, edited.control, controlActions))
            }
          />
        )}
      </Sheet>
    </>
  );
}
