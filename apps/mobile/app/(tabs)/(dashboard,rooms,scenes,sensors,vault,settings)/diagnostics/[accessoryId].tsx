import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DiagnosticsScreen } from '@/features/diagnostics';

export default function DiagnosticsRoute(): ReactElement {
  const { accessoryId } = useLocalSearchParams<{ accessoryId: string }>();

  return <DiagnosticsScreen accessoryId={accessoryId} />;
}
