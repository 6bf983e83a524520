import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditSetupCodeScreen } from '@/features/vault';

export default function EditSetupCodeRoute(): ReactElement {
  const { codeId } = useLocalSearchParams<{ codeId: string }>();
  return <EditSetupCodeScreen key={codeId} codeId={codeId} />;
}
