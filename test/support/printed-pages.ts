import { composeMatrices, IDENTITY_MATRIX, transformPoint } from '@/core/geometry/matrix';

/** The text shapes of `page`, with `x` and `y` in the page's coordinates. */
export function listPrintedLabels(page) {
  const collectLabels = (shapes, matrix) =>
    shapes.flatMap((shape) => {
      if (shape.kind === 'text') return [{ ...shape, ...transformPoint(matrix, shape) }];
      if (shape.kind !== 'group') return [];
      return collectLabels(
        shape.shapes,
        composeMatrices(shape.transform ?? IDENTITY_MATRIX, matrix),
      );
    });
  return page.layers.flatMap((layer) => collectLabels(layer.shapes ?? [], IDENTITY_MATRIX));
}

export function listPrintedTexts(pages) {
  return pages.flatMap(listPrintedLabels).map(({ text }) => text);
}

export function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
