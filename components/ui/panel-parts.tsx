import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/metrics';
import { useTranslator } from '@/hooks/use-translator';

import { BarTextScope } from './app-text';
import { IconButton } from './icon-button';
import { ScrollBody, StickyFooter } from './scroll-body';
import { BarTitle } from './top-bar';

/** Shared by sheets and the editor's side panel. */
export interface PanelProps {
  isOpen: boolean;
  /** A request to close. The panel stays open for as long as `isOpen` is true. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** False gives an unpadded body for content that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function PanelHeader({
  title,
  subtitle,
  headerAction,
  onClose,
}: Pick<PanelProps, 'title' | 'subtitle' | 'headerAction' | 'onClose'>) {
  const { t } = useTranslator();
  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        <BarTitle title={title} subtitle={subtitle} />
      </View>
      <BarTextScope>{headerAction}</BarTextScope>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

export function PanelBody({
  isScrollable = true,
  footer,
  children,
}: Pick<PanelProps, 'isScrollable' | 'footer' | 'children'>) {
  return (
    <>
      {isScrollable ? (
        <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <StickyFooter>{footer}</StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  fill: { flex: 1 },
  content: { paddingTop: SPACING.xs },
});
