import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, ProgressBar, Surface } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStores } from '@/hooks/use-app-context';
import { useLibraryStore } from '@/hooks/use-library-store';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

/** Blocks the screen while an archive is written or read, so that no map changes meanwhile. */
export function TransferOverlay() {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const transfer = useLibraryStore((state) => state.transfer);
  const isDialogOpen = useStore(useStores().dialogStore, ({ queue }) => queue.length > 0);
  const isVisible = transfer !== null && !isDialogOpen;
  useAndroidBack(isVisible, () => {});
  if (!isVisible) return null;

  const label = t(`archive.progress.${transfer.direction}`);
  return (
    <View accessibilityViewIsModal style={styles.scrim}>
      <Surface aria-live="polite" style={styles.card}>
        <AppText variant="bodyStrong">{label}</AppText>
        <ProgressBar label={label} fraction={transfer.fraction} />
      </Surface>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xl,
      backgroundColor: palette.scrim,
    },
    card: { width: '100%', maxWidth: 340, gap: SPACING.md, padding: SPACING.xl },
  });
