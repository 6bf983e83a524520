import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Control } from '@/domain/control/types';
import type { SceneAction } from '@/domain/home/types';
import { useStores } from '@/store/contexts';

import type { ControlBinding } from '../../lib/ControlBinding';
import { createDraftValues, getEditableRoles, updateSceneTargets } from '../../lib/sceneTargets';
import { RoleSetting } from '../RoleSetting';
import { styles } from './ControlPanel.styles';
import { isSettingRelevant } from './isSettingRelevant';
import { PANEL_DEFINITIONS } from './panelDefinitions';

interface TargetEditorProps {
  control: Control;
  /** The actions of `control` alone. */
  actions: SceneAction[];
  onChange: (actions: SceneAction[]) => void;
}

/** Edits what a scene sets on one control. It never writes to the accessory. */
export function TargetEditor({ control, actions, onChange }: TargetEditorProps): ReactElement {
  const { t } = useTranslation();
  const { live } = useStores().values;
  const { StatePicker, settingRoles } = PANEL_DEFINITIONS[control.kind];
  const editableRoles = getEditableRoles(control, actions);
  const binding: ControlBinding = {
    control,
    values: createDraftValues(actions),
    isDraft: true,
    isDisabled: false,
    setValues: (roleValues) => onChange(updateSceneTargets(control, actions, roleValues, live)),
  };

  return (
    <View style={styles.settings}>
      {StatePicker && <StatePicker binding={binding} />}
      {settingRoles
        .filter((role) => editableRoles.includes(role) && isSettingRelevant(binding, role, t))
        .map((role) => (
          <RoleSetting key={role} binding={binding} role={role} />
        ))}
    </View>
  );
}
