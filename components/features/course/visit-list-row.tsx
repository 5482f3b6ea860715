import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText, Icon, IconButton, Tag, Tappable } from '@/components/ui';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import type { VisitRow } from '@/core/course/visit-rows';
import { describeControl } from '@/core/descriptions/description-words';
import { getControlName } from '@/core/document/control-name';
import { useDocumentValue } from '@/hooks/use-document';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

interface VisitListRowProps {
  row: VisitRow;
  isSelected: boolean;
  onPress: (row: VisitRow) => void;
  onRemove: (row: VisitRow) => void;
}

export function VisitListRow({ row, isSelected, onPress, onRemove }: VisitListRowProps) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const translator = useTranslator();
  const { t, formatDistance } = translator;
  const { control, number, legMetres, isSkipped } = row;
  const name = useDocumentValue((document) => getControlName(document, control, translator));
  const description = describeControl(control, translator);
  const legLength = legMetres === null ? null : formatDistance(legMetres);
  const skipReason = control.postState === 'outOfUse' ? 'outOfUse' : 'skipped';
  const skipLabel = isSkipped ? t(`course.list.${skipReason}`) : null;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Sortable.Handle>
        <View role="img" aria-label={t('course.list.dragHandle', { name })} style={styles.handle}>
          <Icon name="reorder-three" colour={palette.outline} />
        </View>
      </Sortable.Handle>
      <Tappable
        aria-label={[number, name, description, legLength, skipLabel].filter(Boolean).join(', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress(row)}
        style={styles.details}
      >
        {number !== null && (
          <AppText variant="bodyStrong" tone="accent" style={styles.number}>
            {number}
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.description}>
          {description}
        </AppText>
        {legLength !== null && (
          <AppText variant="small" tone="secondary">
            {legLength}
          </AppText>
        )}
        {skipLabel !== null && <Tag tone="warning" label={skipLabel} />}
      </Tappable>
      <IconButton
        icon="remove-circle-outline"
        tone="error"
        label={t('course.list.remove')}
        onPress={() => onRemove(row)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.md,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.accentText },
    handle: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    details: {
      flex: 1,
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    number: { minWidth: 22 },
    name: { flexShrink: 1 },
    description: { flex: 1 },
  });
