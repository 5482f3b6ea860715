import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEditErrorNotice } from '@/hooks/library/use-edit-error-notice';
import { useSaveTriggers } from '@/hooks/library/use-save-triggers';
import { useLibraryStore } from '@/hooks/use-library-store';

import { SaveFailureBanner } from './save-failure-banner';
import { TransferOverlay } from './transfer-overlay';

/** Wraps the navigator. The banner takes its space from the screens, so it covers no control. */
export function StorageScope({ children }: { children: ReactNode }) {
  useSaveTriggers();
  useEditErrorNotice();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useLibraryStore((state) => state.saveError !== null);

  return (
    <>
      <SafeAreaInsetsContext value={hasSaveFailed ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasSaveFailed && <SaveFailureBanner />}
      <TransferOverlay />
    </>
  );
}
