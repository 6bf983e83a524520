import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/store/contexts';
import { useToast } from '@/ui/Toast';

import { formatNotice } from './formatErrors';

export function useNoticeToasts(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { home, notices: noticeStore } = useStores();
  const notices = useStore(noticeStore.state, (state) => state.notices);

  useEffect(() => {
    if (notices.length === 0) return;
    // A toast replaces the previous one, so simultaneous notices share one.
    const message = notices.map((notice) => formatNotice(notice, home.getIndex(), t)).join(' ');
    const isFailure = notices.some(({ type }) => type !== 'freeAccessoryChosen');
    showToast({ message, tone: isFailure ? 'danger' : 'neutral' });
    notices.forEach(noticeStore.dismissNotice);
  }, [notices, noticeStore, home, showToast, t]);
}
