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
    for (const notice of notices) {
      showToast({
        message: formatNotice(notice, home.getIndex(), t),
        tone: notice.type === 'freeAccessoryChosen' ? undefined : 'danger',
      });
      noticeStore.dismissNotice(notice);
    }
  }, [notices, noticeStore, home, showToast, t]);
}
