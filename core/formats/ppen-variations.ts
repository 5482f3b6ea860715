import { listPermutations } from '@/core/collections';
import { UserFacingError } from '@/core/errors';
import { sumNumbers } from '@/core/numbers';
import { formatLetterIndex } from '@/core/text';

import { assertWithinLimit } from './limits';
import { findChild, getChildren, type XmlElement } from './xml';

/** One path through a course, or through a part of it. */
interface Variation {
  /** The letters of the branches and loops taken, in order. */
  label: string;
  /** `course-control` elements. */
  nodes: XmlElement[];
}

interface Traversal {
  courseName: string;
  nodesById: ReadonlyMap<string | undefined, XmlElement>;
  visitedNodes: Set<XmlElement>;
  letterCount: number;
}

/**
 * A Purple Pen course is a linked list of `course-control` nodes. A node that splits it has one
 * duplicate per branch, and each duplicate links to the first node of its branch.
 */
export function expandVariations(
  firstLink: XmlElement | undefined,
  nodesById: Traversal['nodesById'],
  courseName: string,
): Variation[] {
  const traversal = { courseName, nodesById, visitedNodes: new Set<XmlElement>(), letterCount: 0 };
  return expandSection(traversal, followLink(traversal, firstLink), undefined, 0);
}

/** Expands from `firstNode` up to, but excluding, `endNode`. */
function expandSection(
  traversal: Traversal,
  firstNode: XmlElement | undefined,
  endNode: XmlElement | undefined,
  depth: number,
): Variation[] {
  assertWithinLimit('forkDepth', depth);
  let variations: Variation[] = [{ label: '', nodes: [] }];
  let sharedNodes: XmlElement[] = [];
  let node = firstNode;
  while (node && node !== endNode) {
    if (findChild(node, 'variation')) {
      const expandSplit = node.attributes.variation === 'loop' ? expandLoops : expandFork;
      const { alternatives, nextNode } = expandSplit(traversal, node, depth + 1);
      variations = joinVariations(appendNodes(variations, sharedNodes), alternatives);
      sharedNodes = [];
      node = nextNode;
    } else {
      sharedNodes.push(node);
      node = advanceToNextNode(traversal, node);
    }
  }
  return appendNodes(variations, sharedNodes);
}

function expandFork(traversal: Traversal, node: XmlElement, depth: number) {
  const joinNode = traversal.nodesById.get(node.attributes['variation-end']);
  const branches = labelBranches(traversal, getBranchNodes(traversal, node));
  // Purple Pen letters the forks inside the entry node's own branch last. The same order
  // here makes the course names match those on its maps and in its exports.
  const orderedBranches = [
    ...branches.filter((branch) => branch.node !== node),
    ...branches.filter((branch) => branch.node === node),
  ];
  const alternatives: Variation[] = [];
  for (const branch of orderedBranches) {
    alternatives.push(...expandBranch(traversal, branch, joinNode, depth));
    assertWithinLimit('courses', alternatives.length);
  }
  alternatives.sort((a, b) => (a.label < b.label ? -1 : 1));
  return { alternatives, nextNode: joinNode };
}

/** The first listed node is the hub: every loop links back to it, and it links to the exit. */
function expandLoops(traversal: Traversal, node: XmlElement, depth: number) {
  const [hub = node, ...loopNodes] = getBranchNodes(traversal, node);
  const loops: Variation[][] = [];
  let variationCount = 1;
  for (const branch of labelBranches(traversal, loopNodes)) {
    const loop = expandBranch(traversal, branch, hub, depth);
    loops.push(loop);
    // The nth loop multiplies the orders by n.
    variationCount *= loop.length * loops.length;
    assertWithinLimit('courses', variationCount);
  }
  const orders = listPermutations(loops, Infinity).flatMap((order) =>
    order.reduce(joinVariations, [{ label: '', nodes: [] }]),
  );
  return { alternatives: appendNodes(orders, [hub]), nextNode: advanceToNextNode(traversal, hub) };
}

function getBranchNodes(traversal: Traversal, node: XmlElement): XmlElement[] {
  return getChildren(node, 'variation').flatMap((link) => followLink(traversal, link) ?? []);
}

function labelBranches(traversal: Traversal, nodes: XmlElement[]) {
  return nodes.map((node) => ({ node, label: formatLetterIndex(traversal.letterCount++) }));
}

function expandBranch(
  traversal: Traversal,
  { node, label }: { node: XmlElement; label: string },
  endNode: XmlElement | undefined,
  depth: number,
): Variation[] {
  const tails = expandSection(traversal, advanceToNextNode(traversal, node), endNode, depth);
  return joinVariations([{ label, nodes: [node] }], tails);
}

/** Every head followed by every tail. The limits are checked before anything is allocated. */
function joinVariations(heads: Variation[], tails: Variation[]): Variation[] {
  assertWithinLimit('courses', heads.length * tails.length);
  assertWithinLimit('visits', countNodes(heads) * tails.length + countNodes(tails) * heads.length);
  return heads.flatMap((head) =>
    tails.map((tail) => ({ label: head.label + tail.label, nodes: head.nodes.concat(tail.nodes) })),
  );
}

function appendNodes(variations: Variation[], nodes: XmlElement[]): Variation[] {
  return joinVariations(variations, [{ label: '', nodes }]);
}

export function countNodes(variations: Variation[]): number {
  return sumNumbers(variations.map(({ nodes }) => nodes.length));
}

/** In a valid course each node is left exactly once, so a second departure is a cycle. */
function advanceToNextNode(traversal: Traversal, node: XmlElement): XmlElement | undefined {
  if (traversal.visitedNodes.has(node)) {
    throw new UserFacingError('courseFile.errors.linkCycle', { course: traversal.courseName });
  }
  traversal.visitedNodes.add(node);
  return followLink(traversal, findChild(node, 'next'));
}

function followLink(traversal: Traversal, link: XmlElement | undefined): XmlElement | undefined {
  if (!link) return undefined;
  const node = traversal.nodesById.get(link.attributes['course-control']);
  if (node) return node;
  throw new UserFacingError('courseFile.errors.brokenLink', { course: traversal.courseName });
}
