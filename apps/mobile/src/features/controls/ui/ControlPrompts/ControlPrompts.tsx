import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/store/contexts';

import { useNoticeToasts } from '../../lib/useNoticeToasts';
import { ConfirmationPrompt } from './ConfirmationPrompt';

/** Shows what the stores have to ask or tell the user. Render it once, at the root. */
export function ControlPrompts(): ReactElement {
  const { state, answerPrompt } = useStores().control;
  const prompt = useStore(state, (current) => current.prompt);
  const confirmation = prompt?.type === 'confirmation' ? prompt : null;
  useNoticeToasts();

  useEffect(() => {
    if (prompt?.type !== 'paywall') return;
    answerPrompt(false);
    // Unlike `push`, `navigate` opens one paywall however many writes of a drag are blocked.
    router.navigate('/paywall');
  }, [prompt, answerPrompt]);

  return (
    <ConfirmationPrompt
      actions={confirmation?.actions ?? []}
      subject={confirmation?.subject}
      onAnswer={answerPrompt}
    />
  );
}
