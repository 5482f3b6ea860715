import { useNavigation } from '@react-navigation/native';

import { formatCourseSummary } from '@/core/course/course-summary';
import { buildLoopOrders } from '@/core/course/loop-orders';
import { findLoopGroup } from '@/core/course/loops';
import { getControlName } from '@/core/document/control-name';
import { findControl, findCourse } from '@/core/document/queries';
import { addLoopOrders } from '@/core/edits/loop-order-edits';
import { buildMapPage } from '@/core/page/map-page';
import { formatLetterIndex } from '@/core/text';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';

/** Null when the course has no loops to exchange. */
export function useButterflyOrders(courseId: string) {
  const translator = useTranslator();
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { editorStore } = useStores();
  const document = useOpenDocument();
  const applyUndoableEdit = useUndoableEdit();
  const course = findCourse(document, courseId);
  const loopGroup = course && findLoopGroup(document, course);
  if (!course || !loopGroup) return null;

  const orders = buildLoopOrders(course, loopGroup.loops);
  const getName = (controlId: string) => {
    const control = findControl(document, controlId);
    return control ? getControlName(document, control, translator) : '';
  };

  const createOrders = () => {
    const result = addLoopOrders(document, course, orders, generateId);
    applyUndoableEdit(() => result, translator.t('butterfly.created', { count: orders.length }));
    editorStore.getState().showCourse(result.courses[document.courses.length]?.id ?? null);
    navigation.goBack();
  };

  return {
    scene: buildMapPage(document, courseId, { translator, date: null, audience: 'setter' }).scene,
    hubName: getName(loopGroup.entryId),
    loops: loopGroup.loops.map((loop, index) => ({
      letter: formatLetterIndex(index),
      controlNames: loop.controlIds.map(getName).join(' – '),
    })),
    orderNames: orders.map((order) => order.letters),
    summary: formatCourseSummary(document, courseId, translator),
    createOrders,
  };
}
