/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppDependencies } from '@/platform/AppDependencies';
import { DependenciesContext } from '@/store/contexts';

const routes = require.context('../app', true, /\.tsx$/);

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routes} />
    </DependenciesContext>
  );
}
