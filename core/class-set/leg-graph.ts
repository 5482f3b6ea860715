import { getConsecutivePairs } from '@/core/collections';
import { getDistance } from '@/core/geometry/point';
import { getPolylineLength } from '@/core/geometry/polyline';
import { getBoundingRect, getRectCorners, inflateRect } from '@/core/geometry/rect';
import { sumNumbers } from '@/core/numbers';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';

import { COSTS } from './costs';
import { isOutOfBounds } from './out-of-bounds';
import { getLegPoints, type Site } from './site';

/** The search mutates `useCount` and `cost`. `cost` is what one more use would add. */
interface Resource {
  useCount: number;
  cost: number;
}

export interface GraphNode extends Resource {
  index: number;
  /** Null for a start or finish that the map lacks. Its legs have no points and no length. */
  control: Control | null;
  /** By the index of the other node. */
  legs: GraphLeg[];
}

/** One object serves both directions. */
export interface GraphLeg extends Resource {
  kind: 'first' | 'inner' | 'last';
  segments: [Point, Point][];
  /** Each end's control, with the neighbouring bend or else the other end. */
  ends: { point: Point; nextPoint: Point }[];
  /** Graph units, including the clearance. */
  bounds: { left: number; top: number; right: number; bottom: number };
  /** Graph units. */
  length: number;
  isOutOfBounds: boolean;
  /** The part of `cost` that does not depend on other courses. */
  baseCost: number;
  /** Caches the cost of sharing a course with each other leg. */
  pairCosts: Map<GraphLeg, number> | null;
}

export interface LegGraph {
  start: GraphNode;
  /** A separate node even when courses finish at their start. */
  finish: GraphNode;
  controls: GraphNode[];
  unitsPerPixel: number;
  /** How far a leg should stay from the other controls of its course. */
  clearancePixels: number;
}

export const UNITS_PER_SITE_DIAGONAL = 100_000;
const CLEARANCE_FRACTION = 0.03;

/** Yields after each node, because testing every leg against out-of-bounds areas is slow. */
export function* buildLegGraph(
  document: MapDocument,
  site: Site,
  { hasInnerLegs }: { hasInnerLegs: boolean },
): Generator<number, LegGraph> {
  const controls = site.controls.map(createNode);
  const start = createNode(site.start, controls.length);
  const finish = createNode(site.finish, controls.length + 1);
  const nodes = [...controls, start, finish];
  const [topLeft, , bottomRight] = getRectCorners(
    getBoundingRect(nodes.flatMap(({ control }) => control ?? [])),
  );
  const diagonal = Math.max(1, getDistance(topLeft, bottomRight));
  const graph = {
    start,
    finish,
    controls,
    unitsPerPixel: UNITS_PER_SITE_DIAGONAL / diagonal,
    clearancePixels: diagonal * CLEARANCE_FRACTION,
  };
  for (const from of controls) {
    for (const to of hasInnerLegs ? nodes.slice(from.index) : [start, finish]) {
      const leg = createLeg(document, graph, from, to);
      from.legs[to.index] = leg;
      to.legs[from.index] = leg;
    }
    yield 0;
  }
  return graph;
}

export function getLeg(from: GraphNode, to: GraphNode): GraphLeg {
  return from.legs[to.index]!;
}

export function getRouteLegs(route: GraphNode[]): GraphLeg[] {
  return getConsecutivePairs(route).map(([from, to]) => getLeg(from, to));
}

export function getRouteLength(route: GraphNode[]): number {
  return sumNumbers(getRouteLegs(route).map(({ length }) => length));
}

function createNode(control: Control | null, index: number): GraphNode {
  return { index, control, legs: [], useCount: 0, cost: 0 };
}

function createLeg(
  document: MapDocument,
  graph: LegGraph,
  from: GraphNode,
  to: GraphNode,
): GraphLeg {
  const points = getLegPoints(document, from.control, to.control);
  const length = Math.round(getPolylineLength(points) * graph.unitsPerPixel);
  const siteFraction = length / UNITS_PER_SITE_DIAGONAL;
  const isBlocked = isOutOfBounds(document, points);
  const baseCost =
    Math.round(COSTS.longLeg * siteFraction * siteFraction) + (isBlocked ? COSTS.outOfBounds : 0);
  return {
    kind: getLegKind(graph, to),
    segments: getConsecutivePairs(points),
    ends: getEnds(points),
    bounds: getBounds(graph, points),
    length,
    isOutOfBounds: isBlocked,
    baseCost,
    cost: baseCost,
    useCount: 0,
    pairCosts: null,
  };
}

function getLegKind({ start, finish }: LegGraph, endNode: GraphNode): GraphLeg['kind'] {
  if (endNode === start) return 'first';
  return endNode === finish ? 'last' : 'inner';
}

function getBounds(
  { clearancePixels, unitsPerPixel }: LegGraph,
  points: Point[],
): GraphLeg['bounds'] {
  const { x, y, width, height } = inflateRect(getBoundingRect(points), clearancePixels / 2);
  const convertToUnits = (pixels: number) => Math.round(pixels * unitsPerPixel);
  return {
    left: convertToUnits(x),
    top: convertToUnits(y),
    right: convertToUnits(x + width),
    bottom: convertToUnits(y + height),
  };
}

function getEnds(points: Point[]): GraphLeg['ends'] {
  if (points.length === 0) return [];
  return [
    { point: points[0]!, nextPoint: points[1]! },
    { point: points.at(-1)!, nextPoint: points.at(-2)! },
  ];
}
