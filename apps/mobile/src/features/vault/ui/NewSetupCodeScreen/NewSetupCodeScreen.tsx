import { useState, type ReactElement } from 'react';

import { NewCodeStep, type SavedCode } from './NewCodeStep';
import { SavedCodeStep } from './SavedCodeStep';
import type { EditorMode } from '../SetupCodeEditor';

interface NewSetupCodeScreenProps {
  initialMode: EditorMode;
  /** The accessory to link the first code to. */
  accessoryId?: string;
}

/** Alternates between entering a code and offering to enter the next. */
export function NewSetupCodeScreen({
  initialMode,
  accessoryId,
}: NewSetupCodeScreenProps): ReactElement {
  const [mode, setMode] = useState(initialMode);
  const [lastSavedCode, setLastSavedCode] = useState<SavedCode | null>(null);
  const [isShowingSavedCode, setIsShowingSavedCode] = useState(false);

  if (isShowingSavedCode && lastSavedCode) {
    const canScan = mode !== 'cameraDenied';
    return (
      <SavedCodeStep
        savedCode={lastSavedCode}
        canScan={canScan}
        onAddNext={() => {
          if (canScan) setMode('scanning');
          setIsShowingSavedCode(false);
        }}
      />
    );
  }
  return (
    <NewCodeStep
      accessoryId={lastSavedCode ? undefined : accessoryId}
      ignoredPayload={lastSavedCode?.qrPayload}
      mode={mode}
      onModeChange={setMode}
      onSaved={(savedCode) => {
        setLastSavedCode(savedCode);
        setIsShowingSavedCode(true);
      }}
    />
  );
}
