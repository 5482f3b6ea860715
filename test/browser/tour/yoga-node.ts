const EDGES = ['left', 'top', 'right', 'bottom'];

/** Builds the Yoga tree for an element that `readElementTree` has read. */
export function createYogaNode(Yoga, { style, text, children }, config = createConfig(Yoga)) {
  const node = Yoga.Node.create(config);
  applyFlexStyle(Yoga, node, style);
  applyBoxStyle(Yoga, node, style);
  if (text) node.setMeasureFunc((maxWidth) => measureText(text, maxWidth));
  children.forEach((child, index) => node.insertChild(createYogaNode(Yoga, child, config), index));
  return node;
}

/** React Native keeps all of Yoga's historical departures from CSS. */
function createConfig(Yoga) {
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  return config;
}

function applyFlexStyle(Yoga, node, style) {
  const findConstant = (prefix, property) =>
    Yoga[`${prefix}_${style[property].toUpperCase().replace('-', '_')}`];
  node.setFlexDirection(findConstant('FLEX_DIRECTION', 'flex-direction'));
  node.setFlexWrap(findConstant('WRAP', 'flex-wrap') ?? Yoga.WRAP_NO_WRAP);
  node.setAlignItems(findConstant('ALIGN', 'align-items') ?? Yoga.ALIGN_STRETCH);
  node.setAlignSelf(findConstant('ALIGN', 'align-self'));
  node.setJustifyContent(findConstant('JUSTIFY', 'justify-content') ?? Yoga.JUSTIFY_FLEX_START);
  node.setFlexGrow(Number(style['flex-grow']));
  node.setGap(Yoga.GUTTER_ROW, parseLength(style['row-gap']));
  node.setGap(Yoga.GUTTER_COLUMN, parseLength(style['column-gap']));
  // CSS expands `flex: n` to a basis of 0%, which Yoga treats differently from the shorthand.
  if (style['flex-basis'] === '0%') {
    node.setFlex(Number(style['flex-grow']));
  } else {
    node.setFlexShrink(Number(style['flex-shrink']));
    node.setFlexBasis(parseLength(style['flex-basis']));
  }
}

function applyBoxStyle(Yoga, node, style) {
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  const [ratioWidth, ratioHeight] = style['aspect-ratio'].split('/');
  node.setAspectRatio(ratioWidth / ratioHeight);
  if (style.position === 'absolute') node.setPositionType(Yoga.POSITION_TYPE_ABSOLUTE);
  if ([style['overflow-x'], style['overflow-y']].includes('auto')) {
    node.setOverflow(Yoga.OVERFLOW_SCROLL);
  }
  for (const edgeName of EDGES) {
    const edge = Yoga[`EDGE_${edgeName.toUpperCase()}`];
    node.setPosition(edge, parseLength(style[edgeName]));
    node.setMargin(edge, parseLength(style[`margin-${edgeName}`]) ?? 'auto');
    node.setPadding(edge, parseLength(style[`padding-${edgeName}`]));
    if (style[`border-${edgeName}-style`] !== 'none') {
      node.setBorder(edge, parseLength(style[`border-${edgeName}-width`]));
    }
  }
}

/** Undefined for a keyword such as `auto` or `none`. */
function parseLength(value) {
  if (value.endsWith('px')) return parseFloat(value);
  return value.endsWith('%') ? value : undefined;
}

/** `maxWidth` is NaN when the width is unconstrained. */
function measureText({ paragraphs, lineHeight, maxLineCount }, maxWidth) {
  const lineWidths = paragraphs.flatMap((words) => wrapWords(words, maxWidth));
  const isWrapped = lineWidths.length > paragraphs.length;
  return {
    width: isWrapped ? maxWidth : Math.max(...lineWidths),
    height: Math.min(lineWidths.length, maxLineCount ?? Infinity) * lineHeight,
  };
}

/** Returns the width of each line. A word that is wider than a line is broken. */
function wrapWords(words, maxWidth) {
  const lineWidths = [0];
  let offset = 0;
  for (const { width, advance } of words) {
    if (offset > 0 && offset + width > Math.ceil(maxWidth)) {
      lineWidths.push(0);
      offset = 0;
    }
    while (maxWidth >= 1 && offset + width > Math.ceil(maxWidth)) {
      lineWidths.push(0);
      offset -= maxWidth;
    }
    lineWidths[lineWidths.length - 1] = offset + width;
    offset += advance;
  }
  return lineWidths;
}
