import type { Home } from '@/domain/home/types';
import type { StoreDependencies } from '@/platform/AppDependencies';

import type { FixtureName } from '../fixtures/fixtures';

export interface SeedContext {
  fixtureName: FixtureName;
  homes: Home[];
  dependencies: StoreDependencies;
}
