import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_PANEL_SIZE } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';

import { IconButton } from './icon-button';
import { PanelBody, PanelHeader, type PanelProps } from './panel-parts';
import { Sheet } from './sheet';
import { useHasOpenSheet } from './sheet-host';
import { useHalfSheetHeight } from './sheet-surface';

/**
 * Leaves the canvas visible and usable. On a phone it is a half-height sheet; in the wide layout it
 * is a column that is rendered in place, so its parent must be a row.
 */
export function EditorPanel(props: PanelProps) {
  const isWide = useIsWideLayout();
  if (!isWide) return <PanelSheet {...props} />;
  return props.isOpen && <SidePanel {...props} />;
}

/** The height that an open EditorPanel of this screen covers, from the window's bottom edge. */
export function useCoveredHeight(): number {
  const isCovered = useHasOpenSheet('panel');
  const halfHeight = useHalfSheetHeight();
  return isCovered ? halfHeight : 0;
}

function PanelSheet({ headerAction, ...panel }: PanelProps) {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded && !panel.isOpen) setIsExpanded(false);

  return (
    <Sheet
      {...panel}
      isModal={false}
      size={isExpanded ? 'full' : 'half'}
      headerAction={
        <>
          {headerAction}
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isExpanded ? 'common.collapsePanel' : 'common.expandPanel')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      }
    />
  );
}

function SidePanel(panel: PanelProps) {
  const styles = useStyles(createStyles);
  useAndroidBack(true, panel.onClose);
  return (
    <View role="dialog" aria-label={panel.title} style={styles.sidePanel}>
      <PanelHeader {...panel} />
      <PanelBody {...panel} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sidePanel: {
      ...SIDE_PANEL_SIZE,
      borderLeftWidth: StyleSheet.hairlineWidth,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.hairline,
      backgroundColor: palette.page,
    },
  });
