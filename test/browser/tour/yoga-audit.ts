// Phones lay views out with Yoga, which differs from the CSS flexbox that the browser entry shows.
import { createYogaNode } from './yoga-node';

/** The two engines share spare width differently. */
const WIDTH_TOLERANCE_FRACTION = 0.2;
const MIN_WIDTH_TOLERANCE = 12;
/** Text is measured approximately, so it may take one line more or less. */
const HEIGHT_TOLERANCE = 24;

/** The controls and canvases that would have another size on a phone. */
export async function listYogaDifferences(page) {
  const { default: Yoga } = await import('yoga-layout');
  const tree = JSON.parse(await page.locator('#root').evaluate(readElementTree));
  const rootNode = createYogaNode(Yoga, tree);
  rootNode.calculateLayout(tree.width, tree.height);
  const differences = compareSizes(tree, rootNode);
  rootNode.freeRecursive();
  return differences;
}

function compareSizes({ name, width, height, children }, node) {
  const layout = node.getComputedLayout();
  const widthTolerance = Math.max(WIDTH_TOLERANCE_FRACTION * width, MIN_WIDTH_TOLERANCE);
  const isDifferent =
    Math.abs(layout.width - width) > widthTolerance ||
    Math.abs(layout.height - height) > HEIGHT_TOLERANCE;
  if (name && isDifferent) {
    return [`${name}: ${width} × ${height} in CSS, ${layout.width} × ${layout.height} in Yoga`];
  }
  return children.flatMap((child, index) => compareSizes(child, node.getChild(index)));
}

/** Runs in the page. Playwright transfers a string much faster than a large object. */
function readElementTree(root) {
  const layoutProperty =
    /^(flex|align|justify|margin|padding|overflow|position|aspect)|(width|height|gap|style|left|top|right|bottom)$/;
  const properties = [...getComputedStyle(root), 'aspect-ratio'].filter((name) =>
    layoutProperty.test(name),
  );
  const context = document.createElement('canvas').getContext('2d');

  function readText(element) {
    const { fontSize, fontFamily, lineHeight, whiteSpace, webkitLineClamp } =
      getComputedStyle(element);
    context.font = `${fontSize} ${fontFamily}`;
    const measureWord = (word) => ({
      width: context.measureText(word.trimEnd()).width,
      advance: context.measureText(word).width,
    });
    return {
      paragraphs: element.innerText
        .split('\n')
        .map((text) => text.split(/(?<=[ -])/).map(measureWord)),
      lineHeight: parseFloat(lineHeight) || parseFloat(fontSize),
      maxLineCount: whiteSpace === 'nowrap' ? 1 : Number(webkitLineClamp) || null,
    };
  }

  function readElement(element) {
    const style = element.computedStyleMap();
    const display = String(style.get('display'));
    if (display === 'none') return [];
    if (display === 'contents') return [...element.children].flatMap(readElement);
    const isText = element.matches('[dir=auto], input, textarea');
    const isCompared = element.matches('input, textarea, [role=button], [role=radio], [role=img]');
    return {
      name: isCompared ? (element.ariaLabel ?? element.textContent) : null,
      width: element.offsetWidth,
      height: element.offsetHeight,
      style: Object.fromEntries(properties.map((name) => [name, String(style.get(name))])),
      text: isText ? readText(element) : null,
      children: isText || element.matches('svg') ? [] : [...element.children].flatMap(readElement),
    };
  }

  return JSON.stringify(readElement(root));
}
