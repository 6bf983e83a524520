import type { Page } from 'playwright-core';

import type { FixtureName } from '../../dev/fixtures/fixtures';
import type { WindowName } from '../support/windowSizes';

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** Unique, and used as the file name. */
  name: string;
  fixture?: FixtureName;
  path?: string;
  /** Brings the screen into its state. `page.evaluate` can use the global `fakes`. */
  steps?: (page: Page, device: WindowName) => Promise<unknown>;
  /** Restricts the scenario to these devices. */
  devices?: WindowName[];
  /** Replaces the window's height, to show the whole of a long screen. */
  height?: number;
}
