import { StyleSheet, View } from 'react-native';

import { PunchPreview } from '@/components/features/punch/punch-preview';
import { EmptyState, NavigationRow, Tag, VirtualList } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { describeControl } from '@/core/descriptions/description-words';
import { getControlName } from '@/core/document/control-name';
import { findPunch, getPunchedControls } from '@/core/document/queries';
import { useShowControl } from '@/hooks/editor/use-show-control';
import { useDocumentValue } from '@/hooks/use-document';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';

/** All of the map's controls by code, followed by its starts, finishes and crossing points. */
export function ControlList() {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const controls = useDocumentValue((document) => document.controls);
  if (controls.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('control.list.emptyTitle')}
        message={t('control.list.emptyMessage')}
      />
    );
  }
  return (
    <VirtualList
      data={[...getPunchedControls(controls), ...controls.filter(({ kind }) => kind !== 'control')]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ControlRow control={item} />}
      contentContainerStyle={styles.content}
    />
  );
}

function ControlRow({ control }: { control: Control }) {
  const translator = useTranslator();
  const styles = useStyles(createStyles);
  const showControl = useShowControl();
  const name = useDocumentValue((document) => getControlName(document, control, translator));
  const punch = useDocumentValue((document) => findPunch(document, control.punchId));
  const { label, code, colour, postState } = control;
  return (
    <NavigationRow
      label={label !== null && code !== null ? `${label} (${code})` : name}
      description={describeControl(control, translator)}
      leading={<View style={[styles.swatch, { backgroundColor: colour }]} />}
      trailing={
        <>
          {postState !== 'inPlace' && (
            <Tag
              label={translator.t(`register.states.${postState}`)}
              tone={postState === 'outOfUse' ? 'error' : 'warning'}
            />
          )}
          {punch && <PunchPreview pins={punch.pins} />}
        </>
      }
      onPress={() => showControl(control, { opensDetail: true })}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
    swatch: {
      width: 20,
      height: 20,
      borderRadius: RADII.pill,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.outline,
    },
  });
