import { StyleSheet, View } from 'react-native';

import { AppText, PillGroup, ProgressBar } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import type { PostListKind } from '@/core/register/post-register';
import { useTranslator } from '@/hooks/use-translator';

interface RegisterHeaderProps {
  counts: { total: number; checked: number; problems: number };
  listKind: PostListKind;
  onListKindChange: (listKind: PostListKind) => void;
}

export function RegisterHeader({ counts, listKind, onListKindChange }: RegisterHeaderProps) {
  const { t } = useTranslator();
  const progress = t('register.progress', { checked: counts.checked, total: counts.total });
  return (
    <View style={styles.header}>
      <View style={styles.progress}>
        <AppText variant="bodyStrong" aria-live="polite">
          {progress}
        </AppText>
        <ProgressBar label={progress} fraction={counts.checked / counts.total} />
      </View>
      <PillGroup
        isLabelHidden
        label={t('register.lists.label')}
        value={listKind}
        onChange={onListKindChange}
        options={[
          { value: 'walkingOrder', label: t('register.lists.walkingOrder') },
          { value: 'byCode', label: t('register.lists.byCode') },
          { value: 'problems', label: t('register.lists.problems', { total: counts.problems }) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  progress: { gap: SPACING.sm },
});
