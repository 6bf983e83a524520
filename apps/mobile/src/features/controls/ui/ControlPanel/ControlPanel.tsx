import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import { Card } from '@/ui/Card';

import { useLiveBinding } from '../../lib/useLiveBinding';
import { HeroCard } from '../HeroCard';
import { RoleSetting } from '../RoleSetting';
import { styles } from './ControlPanel.styles';
import { isSettingRelevant } from './isSettingRelevant';
import { PANEL_DEFINITIONS } from './panelDefinitions';

interface ControlPanelProps {
  control: Control;
  isDisabled: boolean;
}

/** The live controls of one service, as a sequence of cards. */
export function ControlPanel({ control, isDisabled }: ControlPanelProps): ReactElement {
  const { t } = useTranslation();
  const binding = useLiveBinding(control, isDisabled);
  const { Hero, settingRoles } = PANEL_DEFINITIONS[control.kind];
  const roles = settingRoles.filter((role) => isSettingRelevant(binding, role, t));

  return (
    <>
      {Hero ? <Hero binding={binding} /> : <HeroCard control={control} />}
      {roles.length > 0 && (
        <Card style={styles.settings}>
          {roles.map((role) => (
            <RoleSetting key={role} binding={binding} role={role} />
          ))}
        </Card>
      )}
    </>
  );
}
