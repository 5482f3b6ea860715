import { screen } from '@testing-library/react-native';

import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

const CORRIDOR = { kind: 'corridor', widthMetres: 50 };

async function renderExercise(courseFields = {}) {
  const app = await renderApp({
    document: buildDocumentWithCourse(courseFields),
    courseId: 'Blue',
    route: 'Exercise',
    params: { courseId: 'Blue' },
  });
  return { ...app, getCourse: () => app.getDocument().courses[0] };
}

test('choosing a card sets the exercise', async () => {
  const { getCourse } = await renderExercise();
  await pressByRole('radio', 'Corridor');
  expect(getCourse().exercise).toEqual(CORRIDOR);
});

test('the stepper changes the size', async () => {
  const { getCourse } = await renderExercise({ exercise: CORRIDOR });
  await pressButton('Decrease Corridor width');
  expect(getCourse().exercise.widthMetres).toBe(45);
});

test('Remove clears the exercise', async () => {
  const { getCourse } = await renderExercise({ exercise: CORRIDOR });
  await pressButton('Remove exercise');
  expect(getCourse().exercise).toBeNull();
});

test('a drawn route that another exercise replaced can be restored', async () => {
  const exercise = {
    kind: 'line',
    drawnLegs: [{ fromId: 'A', toId: 'B', points: [{ x: 700, y: 600 }] }],
  };
  const { getCourse } = await renderExercise({ exercise });
  await pressByRole('radio', 'Puzzle');
  await pressButton('Undo');
  expect(getCourse().exercise).toEqual(exercise);
});

test('line orienteering switches a score course to line mode with a notice', async () => {
  const { getCourse } = await renderExercise({ mode: 'score' });
  await pressByRole('radio', 'Line orienteering');
  expect(getCourse().mode).toBe('line');
  expect(screen.getByText('The course is now in Line mode.')).toBeOnTheScreen();
});

test('an empty course leads back to adding controls', async () => {
  const { getRoute, stores } = await renderExercise({ controlIds: [] });
  await pressButton('Add controls');
  expect(getRoute().name).toBe('Editor');
  expect(stores.editorStore.getState().isAddingVisits).toBe(true);
});
