import type { RefObject } from 'react';

import { IconButton } from '@/components/ui';
import type { ViewportCommands } from '@/hooks/canvas/use-viewport';
import { useTranslator } from '@/hooks/use-translator';

const ZOOM_STEP = 1.6;

interface ZoomButtonsProps {
  commandsRef: RefObject<ViewportCommands | null>;
  kind: 'plain' | 'floating';
}

/** The parent lays the three buttons out. */
export function ZoomButtons({ commandsRef, kind }: ZoomButtonsProps) {
  const { t } = useTranslator();
  return (
    <>
      <IconButton
        kind={kind}
        icon="add"
        label={t('editor.zoomIn')}
        onPress={() => commandsRef.current?.zoomByFactor(ZOOM_STEP)}
      />
      <IconButton
        kind={kind}
        icon="remove"
        label={t('editor.zoomOut')}
        onPress={() => commandsRef.current?.zoomByFactor(1 / ZOOM_STEP)}
      />
      <IconButton
        kind={kind}
        icon="scan-outline"
        label={t('editor.fit')}
        onPress={() => commandsRef.current?.fitContent()}
      />
    </>
  );
}
