import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoicePill, Icon, Tag } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import type { CourseSet } from '@/types/course';

interface CoursePillProps {
  courseId: string | null;
  name: string;
  isActive: boolean;
  isOutdated: boolean;
  /** Receives the pill's view while it is active. */
  activeRef: Ref<View>;
  onShow: (courseId: string | null) => void;
}

// React Compiler does not memoise list items, and switching course must render only two pills.
export const CoursePill = memo(function CoursePill({
  courseId,
  name,
  isActive,
  isOutdated,
  activeRef,
  onShow,
}: CoursePillProps) {
  const { t } = useTranslator();
  return (
    <View ref={isActive ? activeRef : null} collapsable={false}>
      <ChoicePill
        role="tab"
        label={name}
        aria-label={isOutdated ? t('course.needsReprint', { name }) : name}
        isSelected={isActive}
        trailing={isOutdated && <ReprintMark />}
        onPress={() => onShow(courseId)}
        style={styles.pill}
      />
    </View>
  );
});

interface CourseSetPillProps {
  courseSet: CourseSet;
  courseIds: readonly string[];
  isExpanded: boolean;
  isOutdated: boolean;
  onShow: (courseId: string | null) => void;
  onOpenMenu: (courseSet: CourseSet) => void;
}

export function CourseSetPill({
  courseSet,
  courseIds,
  isExpanded,
  isOutdated,
  onShow,
  onOpenMenu,
}: CourseSetPillProps) {
  const { t } = useTranslator();
  const name = `${courseSet.name}, ${t('common.courseCount', { count: courseIds.length })}`;
  return (
    <ChoicePill
      role="tab"
      icon="albums-outline"
      label={courseSet.name}
      aria-label={isOutdated ? t('course.needsReprint', { name }) : name}
      isSelected={false}
      trailing={
        <>
          {isExpanded ? (
            <Icon name="ellipsis-horizontal" size={18} />
          ) : (
            <Tag label={String(courseIds.length)} />
          )}
          {isOutdated && <ReprintMark />}
        </>
      }
      onPress={() => (isExpanded ? onOpenMenu(courseSet) : onShow(courseIds[0] ?? null))}
      onLongPress={() => onOpenMenu(courseSet)}
      style={styles.pill}
    />
  );
}

function ReprintMark() {
  const palette = usePalette();
  return <Icon name="print" size={16} colour={palette.tones.warning.foreground} />;
}

// The longest name still fits in the strip of the narrowest phone.
const styles = StyleSheet.create({ pill: { maxWidth: 180 } });
