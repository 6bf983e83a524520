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

/** The state and main control of one service. */
export function ControlHero({ control, isDisabled }: ControlPanelProps): ReactElement {
  const binding = useLiveBinding(control, isDisabled);
  const { Hero } = PANEL_DEFINITIONS[control.kind];

  return Hero ? <Hero binding={binding} /> : <HeroCard control={control} />;
}

/** The remaining settings of one service, if it has any. */
export function ControlSettings({ control, isDisabled }: ControlPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const binding = useLiveBinding(control, isDisabled);
  const { settingRoles } = PANEL_DEFINITIONS[control.kind];
  const roles = settingRoles.filter((role) => isSettingRelevant(binding, role, t));
  if (roles.length === 0) return null;

  return (
    <Card style={styles.settings}>
      {roles.map((role) => (
        <RoleSetting key={role} binding={binding} role={role} />
      ))}
    </Card>
  );
}
