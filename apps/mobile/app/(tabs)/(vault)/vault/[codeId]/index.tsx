import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SetupCodeScreen } from '@/features/vault';

export default function SetupCodeRoute(): ReactElement {
  const { codeId } = useLocalSearchParams<{ codeId: string }>();
  return <SetupCodeScreen key={codeId} codeId={codeId} />;
}
