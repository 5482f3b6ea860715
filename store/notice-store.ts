import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/services/ports';
import type { LabelledAction } from '@/types/ui';

export interface NoticeContent {
  tone: 'success' | 'info' | 'warning' | 'error';
  message: string;
  action?: LabelledAction;
}

interface NoticeState {
  notice: NoticeContent | null;
  /** Replaces the notice that is showing. */
  showNotice: (notice: NoticeContent) => void;
  dismissNotice: () => void;
}

export function createNoticeStore({ haptics }: Pick<PlatformServices, 'haptics'>) {
  return createStore<NoticeState>((set) => ({
    notice: null,
    showNotice: (notice) => {
      if (notice.tone === 'success' || notice.tone === 'error') haptics.playFeedback(notice.tone);
      set({ notice });
    },
    dismissNotice: () => set({ notice: null }),
  }));
}
