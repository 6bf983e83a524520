import { accessory } from './accessory';
import { automations } from './automations';
import { backup } from './backup';
import { billing } from './billing';
import { common } from './common';
import { controls } from './controls';
import { dashboard } from './dashboard';
import { diagnostics } from './diagnostics';
import { health } from './health';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { rooms } from './rooms';
import { scenes } from './scenes';
import { search } from './search';
import { sensors } from './sensors';
import { settings } from './settings';
import { setup } from './setup';
import { shell } from './shell';
import { undo } from './undo';
import { vault } from './vault';

/** British English, one file per feature. */
export const strings = {
  accessory,
  automations,
  backup,
  billing,
  common,
  controls,
  dashboard,
  diagnostics,
  health,
  notices,
  onboarding,
  rooms,
  scenes,
  search,
  sensors,
  settings,
  setup,
  shell,
  undo,
  vault,
} as const;
