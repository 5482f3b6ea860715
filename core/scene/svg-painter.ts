import { roundToDecimals } from '@/core/numbers';
import type { Matrix, Rect } from '@/types/geometry';
import type { ImageLayer, PathShape, Scene, Shape, TextShape } from '@/types/scene';

import { PAPER_WHITE } from './colours';
import { escapeMarkup, formatElement } from './markup';
import { formatRectPath, roundCoordinate } from './path-data';

/** Id of the one `<image>` element that all image layers of a document reference. */
export const MAP_IMAGE_ID = 'map-image';

/** A scale factor is multiplied by thousands of pixels, so it needs more digits than a length. */
const MATRIX_DECIMAL_COUNT = 8;

/** Wraps `markup` in a clipped group, or returns it unchanged when `clip` is undefined. */
type ClipFunction = (markup: string, clip: Rect | undefined) => string;

/** Returns the children of an `<svg>` element. `idPrefix` must be unique within the document. */
export function paintScene(scene: Scene, idPrefix: string): string {
  const applyClip = createClipFunction(idPrefix);
  return scene.layers
    .map((layer) =>
      layer.kind === 'image' ? paintImage(layer, applyClip) : paintShapes(layer.shapes, applyClip),
    )
    .join('');
}

function createClipFunction(idPrefix: string): ClipFunction {
  let clipCount = 0;
  return (markup, clip) => {
    if (!clip) return markup;
    const id = `${idPrefix}-clip-${clipCount++}`;
    const outline = formatElement('path', { d: formatRectPath(clip) });
    return (
      formatElement('clipPath', { id }, outline) +
      formatElement('g', { 'clip-path': `url(#${id})` }, markup)
    );
  };
}

function paintImage(layer: ImageLayer, applyClip: ClipFunction): string {
  const image = formatElement('use', { href: `#${MAP_IMAGE_ID}`, opacity: layer.opacity });
  const transform = formatMatrix(layer.transform);
  return applyClip(formatElement('g', { transform }, applyClip(image, layer.source)), layer.clip);
}

function paintShapes(shapes: readonly Shape[], applyClip: ClipFunction): string {
  return shapes.map((shape) => paintShape(shape, applyClip)).join('');
}

function paintShape(shape: Shape, applyClip: ClipFunction): string {
  switch (shape.kind) {
    case 'path':
      return paintPath(shape);
    case 'text':
      return paintText(shape);
    case 'group': {
      const transform = shape.transform && formatMatrix(shape.transform);
      const children = paintShapes(shape.shapes, applyClip);
      return applyClip(formatElement('g', { transform }, children), shape.clip);
    }
  }
}

function paintPath(shape: PathShape): string {
  return formatElement('path', {
    d: shape.data,
    fill: shape.fill ?? 'none',
    'fill-rule': shape.fillRule,
    stroke: shape.stroke,
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.dash?.join(' '),
    'stroke-linecap': shape.lineCap,
    'stroke-linejoin': shape.lineJoin,
  });
}

function paintText(shape: TextShape): string {
  const halo = shape.haloWidth && {
    stroke: PAPER_WHITE,
    // Half of the stroke is hidden behind the glyph.
    'stroke-width': roundCoordinate(2 * shape.haloWidth),
    'stroke-linejoin': 'round',
    'paint-order': 'stroke',
  };
  const attributes = {
    x: roundCoordinate(shape.x),
    y: roundCoordinate(shape.y),
    'font-size': roundCoordinate(shape.fontSize),
    'font-weight': shape.bold ? 'bold' : undefined,
    'text-anchor': shape.anchor,
    fill: shape.fill,
    ...(halo || {}),
  };
  return formatElement('text', attributes, escapeMarkup(shape.text));
}

function formatMatrix(matrix: Matrix): string {
  return `matrix(${matrix.map((value) => roundToDecimals(value, MATRIX_DECIMAL_COUNT)).join(' ')})`;
}
