import type { ToastContent } from './Toast';

export interface ShownToast extends ToastContent {
  key: number;
  shownAtMs: number;
}

/** Toasts within this interval come from one action, and the first has not been read yet. */
const MERGE_INTERVAL_MS = 100;

/** Replaces `current` with `content`, or merges the two if they are nearly simultaneous. */
export function getNextToast(
  current: ShownToast | null,
  content: ToastContent,
  nowMs: number,
): ShownToast {
  const next = { ...content, key: (current?.key ?? 0) + 1, shownAtMs: nowMs };
  if (!current || nowMs - current.shownAtMs > MERGE_INTERVAL_MS) return next;

  const lines = new Set([...current.message.split('\n'), content.message]);
  return {
    ...next,
    message: [...lines].join('\n'),
    tone: current.tone === 'danger' ? 'danger' : (content.tone ?? current.tone),
    action: content.action ?? current.action,
  };
}
