import { StyleSheet, View } from 'react-native';

import { FindingCard } from '@/components/features/check/finding-card';
import { AppText, EmptyState, PillGroup, ScreenFrame, TopBar, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useCourseCheck } from '@/hooks/course/use-course-check';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function CourseCheckScreen(props: ScreenProps<'CourseCheck'>) {
  const { t } = useTranslator();
  const {
    document,
    course,
    scopeId,
    setScopeId,
    findings,
    mapFindingCount,
    showFinding,
    applyFix,
  } = useCourseCheck(props);

  return (
    <ScreenFrame layout="list" topBar={<TopBar title={t('check.title')} helpKey="check.help" />}>
      {course && (
        <View style={styles.content}>
          <PillGroup
            label={t('check.scope')}
            isLabelHidden
            value={scopeId}
            options={[
              { value: course.id, label: course.name },
              { value: null, label: t('check.wholeMap', { findingCount: mapFindingCount }) },
            ]}
            onChange={setScopeId}
          />
        </View>
      )}
      {findings.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('check.emptyTitle')}
          message={t('check.emptyMessage')}
        />
      ) : (
        <VirtualList
          data={findings}
          renderItem={({ item }) => (
            <FindingCard document={document} finding={item} onShow={showFinding} onFix={applyFix} />
          )}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <AppText aria-live="polite" variant="small" tone="secondary" style={styles.summary}>
              {t('check.summary', { count: findings.length })}
            </AppText>
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  summary: { marginHorizontal: SPACING.xs, marginBottom: SPACING.md },
});
