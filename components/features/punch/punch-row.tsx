import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, NavigationRow, Surface } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { formatNameList } from '@/core/name-list';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { Punch } from '@/types/control';

import { PunchPreview } from './punch-preview';

interface PunchRowProps {
  punch: Punch;
  controlNames: readonly string[];
  isSelected: boolean;
  /** Omitted when the library is being browsed; the whole row then edits the punch. */
  onPick?: (punchId: string) => void;
  onEdit: (punchId: string) => void;
}

export function PunchRow({ punch, controlNames, isSelected, onPick, onEdit }: PunchRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles(createStyles);
  const count = controlNames.length;
  const rowProps = {
    label: punch.name,
    description:
      count > 0
        ? t('punch.usedBy', { count, controls: formatNameList(controlNames, translator) })
        : t('punch.unused'),
    leading: <PunchPreview pins={punch.pins} />,
    isSelected,
  };
  return (
    <Surface style={styles.card}>
      <View style={styles.main}>
        {onPick ? (
          <ListRow {...rowProps} onPress={() => onPick(punch.id)} />
        ) : (
          <NavigationRow {...rowProps} onPress={() => onEdit(punch.id)} />
        )}
      </View>
      {onPick && (
        <View style={[styles.action, isSelected && styles.selected]}>
          <IconButton
            icon="pencil-outline"
            label={t('punch.editNamed', { name: punch.name })}
            onPress={() => onEdit(punch.id)}
          />
        </View>
      )}
    </Surface>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      padding: 0,
      gap: 0,
      marginBottom: SPACING.sm,
      borderRadius: RADII.lg,
      overflow: 'hidden',
    },
    main: { flex: 1 },
    action: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
    selected: { backgroundColor: palette.tones.accent.background },
  });
