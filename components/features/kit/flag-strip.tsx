import { StyleSheet, View } from 'react-native';

import { PunchPreview } from '@/components/features/punch/punch-preview';
import { AppText, Surface, VirtualList } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { getDisplayCode } from '@/core/document/codes';
import { findPunch } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import type { Control } from '@/types/control';

/** Shows each control's label, code and punch, so that the effect of an action is visible. */
export function FlagStrip({ controls }: { controls: Control[] }) {
  return (
    <View>
      <VirtualList
        horizontal
        tabIndex={0}
        data={controls}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FlagTile control={item} />}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

function FlagTile({ control }: { control: Control }) {
  const punch = useDocumentValue((document) => findPunch(document, control.punchId));
  return (
    <Surface style={styles.tile}>
      <AppText variant="bodyStrong">{getDisplayCode(control) || '–'}</AppText>
      <PunchPreview pins={punch?.pins ?? []} />
      <AppText variant="caption" tone="secondary">
        {control.code ?? '–'}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    marginRight: SPACING.sm,
    borderRadius: RADII.md,
  },
});
