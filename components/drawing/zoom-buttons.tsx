import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useTranslator } from '@/hooks/use-translator';
import type { ViewportCommands } from '@/hooks/use-viewport';

const ZOOM_STEP = 1.6;

export function ZoomButtons({ commandsRef }: { commandsRef: RefObject<ViewportCommands | null> }) {
  const { t } = useTranslator();
  return (
    <View style={styles.column}>
      <IconButton
        kind="floating"
        icon="add"
        label={t('editor.zoomIn')}
        onPress={() => commandsRef.current?.zoomBy(ZOOM_STEP)}
      />
      <IconButton
        kind="floating"
        icon="remove"
        label={t('editor.zoomOut')}
        onPress={() => commandsRef.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        kind="floating"
        icon="scan-outline"
        label={t('editor.fit')}
        onPress={() => commandsRef.current?.fitContent()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.xs },
});
