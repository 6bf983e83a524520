import { createStore, type StoreApi } from 'zustand';

import type { AccessoryOutcome } from '@/domain/write/types';

/** Something that a store must tell the user. One root component shows and dismisses these. */
export type Notice =
  | { type: 'saveFailed' }
  /** Stored data could not be read. It was left as it is, and will be read again. */
  | { type: 'loadFailed' }
  /** Stored data was damaged or from a newer version, and was set aside. */
  | { type: 'recordRecovered' }
  | { type: 'freeAccessoryChosen'; accessoryId: string }
  | { type: 'writeFailed'; outcome: AccessoryOutcome };

export interface NoticeStore {
  state: StoreApi<{ notices: Notice[] }>;
  /** Ignores a notice that is already waiting. */
  postNotice: (notice: Notice) => void;
  dismissNotice: (notice: Notice) => void;
}

export function createNoticeStore(): NoticeStore {
  const state = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));
  return {
    state,
    postNotice(notice) {
      const { notices } = state.getState();
      if (notices.some((other) => JSON.stringify(other) === JSON.stringify(notice))) return;
      state.setState({ notices: [...notices, notice] });
    },
    dismissNotice(notice) {
      state.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
    },
  };
}
