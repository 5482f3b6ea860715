import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoicePill } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useCourseStrip } from '@/hooks/course/use-course-strip';
import { useOutdatedCourseIds } from '@/hooks/export/use-outdated-course-ids';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import { useScrollToActive } from '@/hooks/window/use-scroll-to-active';

import { CourseSetMenu } from './course-set-menu';
import { NewCourseMenu } from './new-course-menu';
import { CoursePill, CourseSetPill } from './strip-pills';

export function CourseStrip() {
  const { t } = useTranslator();
  const { hairline } = usePalette();
  const strip = useCourseStrip();
  const { activeCourseId, showCourse, setMenuSet, setNewCourseMenuOpen } = strip;
  const outdatedIds = useOutdatedCourseIds();
  const { viewportRef, scrollViewRef, activeItemRef, recordScrollOffset } =
    useScrollToActive(activeCourseId);

  return (
    <View style={styles.strip}>
      <View
        ref={viewportRef}
        collapsable={false}
        style={[styles.viewport, { borderColor: hairline }]}
      >
        <ScrollView
          horizontal
          ref={scrollViewRef}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={(event) => recordScrollOffset(event.nativeEvent.contentOffset.x)}
        >
          <View role="tablist" aria-label={t('course.courses')} style={styles.pills}>
            <CoursePill
              courseId={null}
              name={t('common.masterMap')}
              isActive={activeCourseId === null}
              isOutdated={false}
              activeRef={activeItemRef}
              onShow={showCourse}
            />
            {strip.entries.map((entry) =>
              entry.kind === 'course' ? (
                <CoursePill
                  key={entry.course.id}
                  courseId={entry.course.id}
                  name={entry.course.name}
                  isActive={entry.course.id === activeCourseId}
                  isOutdated={outdatedIds.has(entry.course.id)}
                  activeRef={activeItemRef}
                  onShow={showCourse}
                />
              ) : (
                <CourseSetPill
                  key={entry.courseSet.id}
                  courseSet={entry.courseSet}
                  courseIds={entry.courseIds}
                  isExpanded={entry.courseSet.id === strip.expandedSetId}
                  isOutdated={entry.courseIds.some((courseId) => outdatedIds.has(courseId))}
                  onShow={showCourse}
                  onOpenMenu={setMenuSet}
                />
              ),
            )}
          </View>
        </ScrollView>
      </View>
      <ChoicePill
        role="button"
        icon="add"
        label={t('course.addCourse')}
        aria-label={t('course.newCourse')}
        isSelected={false}
        onPress={() => setNewCourseMenuOpen(true)}
      />
      <NewCourseMenu
        isOpen={strip.isNewCourseMenuOpen}
        onClose={() => setNewCourseMenuOpen(false)}
      />
      <CourseSetMenu courseSet={strip.menuSet} onClose={() => setMenuSet(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  viewport: { flex: 1, paddingVertical: SPACING.xs, borderRightWidth: 1 },
  pills: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.sm },
});
