import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoicePill } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useCourseStrip } from '@/hooks/course/use-course-strip';
import { useOutdatedCourseIds } from '@/hooks/export/use-outdated-course-ids';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import { useScrollIntoView } from '@/hooks/window/use-scroll-into-view';
import type { CourseSet } from '@/types/course';

import { CourseSetMenu } from './course-set-menu';
import { NewCourseMenu } from './new-course-menu';
import { CoursePill, CourseSetPill } from './strip-pills';

export function CourseStrip() {
  const { t } = useTranslator();
  const { hairline } = usePalette();
  const [isNewCourseMenuOpen, setNewCourseMenuOpen] = useState(false);
  const [menuSet, setMenuSet] = useState<CourseSet | null>(null);
  const { viewportRef, scrollViewRef, scrollIntoView, recordScrollOffset } = useScrollIntoView();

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
          <CourseTabs onActiveTabChange={scrollIntoView} onOpenSetMenu={setMenuSet} />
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
      <NewCourseMenu isOpen={isNewCourseMenuOpen} onClose={() => setNewCourseMenuOpen(false)} />
      <CourseSetMenu courseSet={menuSet} onClose={() => setMenuSet(null)} />
    </View>
  );
}

interface CourseTabsProps {
  onActiveTabChange: (tab: View) => void;
  onOpenSetMenu: (courseSet: CourseSet) => void;
}

/** Separate from the strip, so that switching course does not render the ScrollView. */
function CourseTabs({ onActiveTabChange, onOpenSetMenu }: CourseTabsProps) {
  const { t } = useTranslator();
  const { entries, activeCourseId, expandedSetId, showCourse } = useCourseStrip();
  const outdatedIds = useOutdatedCourseIds();
  const activeItemRef = useRef<View>(null);
  useEffect(() => {
    if (activeItemRef.current) onActiveTabChange(activeItemRef.current);
  }, [activeCourseId, onActiveTabChange]);

  return (
    <View role="tablist" aria-label={t('course.courses')} style={styles.pills}>
      <CoursePill
        courseId={null}
        name={t('common.masterMap')}
        isActive={activeCourseId === null}
        isOutdated={false}
        activeRef={activeItemRef}
        onShow={showCourse}
      />
      {entries.map((entry) =>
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
            isExpanded={entry.courseSet.id === expandedSetId}
            isOutdated={entry.courseIds.some((courseId) => outdatedIds.has(courseId))}
            onShow={showCourse}
            onOpenMenu={onOpenSetMenu}
          />
        ),
      )}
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
