import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Surface, Tag, Tappable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { describeControl } from '@/core/descriptions/description-words';
import { describeLastCheck, wasCheckedOn } from '@/core/register/post-register';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';

/** Wider than the minimum target, since it is tapped while walking. */
const CHECKBOX_WIDTH = 64;

interface PostRowProps {
  post: Control;
  name: string;
  today: Date;
  onOpen: (post: Control) => void;
  onToggleChecked: (post: Control) => void;
}

export function PostRow({ post, name, today, onOpen, onToggleChecked }: PostRowProps) {
  const palette = usePalette();
  const translator = useTranslator();
  const { t } = translator;
  const { postState, postNote } = post;
  const isChecked = wasCheckedOn(post, today);
  const description = describeControl(post, translator);
  const lastCheck = describeLastCheck(post, today, translator);
  const stateLabel = postState === 'inPlace' ? '' : t(`register.states.${postState}`);

  return (
    <Surface style={styles.row}>
      <Tappable
        aria-label={[name, stateLabel, description, postNote, lastCheck].filter(Boolean).join(', ')}
        onPress={() => onOpen(post)}
        style={styles.details}
      >
        <View style={styles.heading}>
          <AppText variant="heading">{name}</AppText>
          {postState === 'needsRepair' && <Tag tone="warning" icon="build" label={stateLabel} />}
          {postState === 'outOfUse' && <Tag tone="error" icon="ban" label={stateLabel} />}
        </View>
        {!!description && (
          <AppText variant="small" numberOfLines={2}>
            {description}
          </AppText>
        )}
        {!!postNote.trim() && (
          <AppText variant="label" tone="accent" numberOfLines={2}>
            {postNote.trim()}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {lastCheck}
        </AppText>
      </Tappable>
      <Tappable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('register.checkLabel', { name })}
        onPress={() => onToggleChecked(post)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={34}
          colour={isChecked ? palette.tones.success.foreground : palette.outline}
        />
      </Tappable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: SPACING.sm, padding: 0, borderRadius: RADII.lg },
  details: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
