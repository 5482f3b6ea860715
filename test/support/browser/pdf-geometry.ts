import { composeMatrices, transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import { getBoundingRect, getRectCentre, getRectCorners } from '@/core/geometry/rect';

const CIRCLE_TOLERANCE_MM = 0.02;

const formatColour = (channels) => `#${Buffer.from(channels).toString('hex').toUpperCase()}`;

/** Curves contribute only their end points. */
function parseSubpaths(OPS, [operators, coordinates], matrix) {
  const subpaths = [];
  let offset = 0;
  const readCoordinates = (count) => coordinates.slice(offset, (offset += count));
  const readEndPoint = (count) => {
    const [x, y] = readCoordinates(count).slice(-2);
    return transformPoint(matrix, { x, y });
  };
  for (const operator of operators) {
    if (operator === OPS.moveTo) {
      subpaths.push({ points: [readEndPoint(2)], isCurved: false });
    } else if (operator === OPS.lineTo) {
      subpaths.at(-1).points.push(readEndPoint(2));
    } else if (operator === OPS.rectangle) {
      const [x, y, width, height] = readCoordinates(4);
      const corners = getRectCorners({ x, y, width, height });
      const points = corners.map((corner) => transformPoint(matrix, corner));
      subpaths.push({ points, isCurved: false });
    } else if (operator !== OPS.closePath) {
      subpaths.at(-1).points.push(readEndPoint(operator === OPS.curveTo ? 6 : 4));
      subpaths.at(-1).isCurved = true;
    }
  }
  return subpaths;
}

function findCircles(paths) {
  return paths.flatMap(({ points, isCurved, bounds, ...style }) => {
    const centre = getRectCentre(bounds);
    const radius = Math.min(bounds.width, bounds.height) / 2;
    const isRound = points.every(
      (point) => Math.abs(getDistance(centre, point) - radius) < CIRCLE_TOLERANCE_MM,
    );
    return isCurved && isRound ? [{ ...style, centre, diameter: 2 * radius }] : [];
  });
}

/** Interprets a pdf.js operator list. `pageMatrix` maps PDF space to paper millimetres. */
export function extractGeometry(OPS, { fnArray, argsArray }, pageMatrix) {
  const paths = [];
  const images = [];
  const savedStates = [];
  let state = { matrix: pageMatrix, stroke: '#000000', fill: '#000000', lineWidth: 1 };
  let subpaths = [];

  const saveState = () => savedStates.push({ ...state });
  const restoreState = () => (state = savedStates.pop());
  const applyMatrix = (matrix) => (state.matrix = composeMatrices(matrix, state.matrix));
  const paintSubpaths = (...paints) => {
    const lineWidth = state.lineWidth * Math.hypot(state.matrix[0], state.matrix[1]);
    for (const paint of paints) {
      for (const subpath of subpaths) {
        const bounds = getBoundingRect(subpath.points);
        paths.push({ ...subpath, bounds, paint, colour: state[paint], lineWidth });
      }
    }
  };
  const handlers = {
    [OPS.save]: saveState,
    [OPS.restore]: restoreState,
    [OPS.transform]: applyMatrix,
    [OPS.paintFormXObjectBegin]: ([matrix]) => {
      saveState();
      if (matrix) applyMatrix(matrix);
    },
    [OPS.paintFormXObjectEnd]: restoreState,
    [OPS.setLineWidth]: ([lineWidth]) => (state.lineWidth = lineWidth),
    [OPS.setGState]: ([entries]) =>
      (state.lineWidth = new Map(entries).get('LW') ?? state.lineWidth),
    [OPS.setStrokeRGBColor]: (channels) => (state.stroke = formatColour(channels)),
    [OPS.setFillRGBColor]: (channels) => (state.fill = formatColour(channels)),
    [OPS.constructPath]: (args) => (subpaths = parseSubpaths(OPS, args, state.matrix)),
    [OPS.stroke]: () => paintSubpaths('stroke'),
    [OPS.closeStroke]: () => paintSubpaths('stroke'),
    [OPS.fill]: () => paintSubpaths('fill'),
    [OPS.eoFill]: () => paintSubpaths('fill'),
    [OPS.fillStroke]: () => paintSubpaths('fill', 'stroke'),
    [OPS.eoFillStroke]: () => paintSubpaths('fill', 'stroke'),
    [OPS.paintImageXObject]: ([, width, height]) => {
      // A PDF image fills the unit square, with its first row at the top.
      const matrix = composeMatrices([1 / width, 0, 0, -1 / height, 0, 1], state.matrix);
      images.push({ width, height, locatePixel: (pixel) => transformPoint(matrix, pixel) });
    },
  };
  fnArray.forEach((operator, index) => handlers[operator]?.(argsArray[index]));
  return { paths, circles: findCircles(paths), images };
}
