import { memo, useId } from 'react';
import { ClipPath, G, Path, Rect, Text } from 'react-native-svg';

import { PAGE_FONT_FAMILIES } from '@/constants/typography';
import { PAPER_WHITE } from '@/core/scene/colours';
import type { GroupShape, PathShape, Shape, TextShape } from '@/types/scene';

interface ShapeListProps {
  shapes: readonly Shape[];
  /** Reaches into clipped groups (placed pages) but no others, whose fine rules it would clog. */
  minStrokeWidth?: number;
  /** Applied per path, because group opacity allocates a second bitmap on Android. */
  fillOpacity?: number;
}

export function ShapeList({ shapes, minStrokeWidth = 0, fillOpacity }: ShapeListProps) {
  const strokeScale = getStrokeScale(shapes, minStrokeWidth);
  return shapes.map(({ key, ...shape }, index) => {
    const elementKey = key ?? String(index);
    switch (shape.kind) {
      case 'path':
        return (
          <PathPainter
            key={elementKey}
            {...shape}
            strokeWidth={shape.stroke ? (shape.strokeWidth ?? 1) * strokeScale : 0}
            fillOpacity={fillOpacity}
          />
        );
      case 'text':
        return <TextPainter key={elementKey} {...shape} />;
      case 'group':
        return (
          <GroupPainter
            key={elementKey}
            {...shape}
            minStrokeWidth={shape.clip ? minStrokeWidth : 0}
            fillOpacity={fillOpacity}
          />
        );
    }
  });
}

/** One factor for all strokes, so that a white casing stays wider than its line. */
function getStrokeScale(shapes: readonly Shape[], minStrokeWidth: number): number {
  return shapes.reduce(
    (scale, shape) =>
      shape.kind === 'path' && shape.strokeWidth
        ? Math.max(scale, minStrokeWidth / shape.strokeWidth)
        : scale,
    1,
  );
}

// Shapes are spread into props so that `memo` skips equal shapes, not only identical ones.

const PathPainter = memo(function PathPainter(path: PathShape & { fillOpacity?: number }) {
  const fillRule = path.fillRule ?? 'nonzero';
  return (
    <Path
      // Android never resets a mounted path from even-odd to nonzero.
      key={fillRule}
      d={path.data}
      fill={path.fill ?? 'none'}
      fillRule={fillRule}
      fillOpacity={path.fillOpacity}
      stroke={path.stroke}
      strokeWidth={path.strokeWidth}
      strokeDasharray={path.dash}
      strokeLinecap={path.lineCap}
      strokeLinejoin={path.lineJoin}
    />
  );
});

/**
 * Both platforms draw unhinted glyph outlines, so millimetre font sizes scale cleanly. Neither
 * supports `paint-order`, so the halo is a stroked copy underneath.
 */
const TextPainter = memo(function TextPainter(shape: TextShape) {
  const textProps = {
    x: shape.x,
    y: shape.y,
    fontSize: shape.fontSize,
    fontFamily: shape.bold ? PAGE_FONT_FAMILIES.bold : PAGE_FONT_FAMILIES.regular,
    textAnchor: shape.anchor,
  };
  return (
    <>
      {shape.haloWidth ? (
        <Text
          {...textProps}
          fill={PAPER_WHITE}
          stroke={PAPER_WHITE}
          strokeWidth={2 * shape.haloWidth}
          strokeLinejoin="round"
        >
          {shape.text}
        </Text>
      ) : null}
      <Text {...textProps} fill={shape.fill}>
        {shape.text}
      </Text>
    </>
  );
});

const GroupPainter = memo(function GroupPainter(group: GroupShape & ShapeListProps) {
  const { shapes, transform, clip, minStrokeWidth = 0, fillOpacity } = group;
  const scale = transform ? Math.hypot(transform[0], transform[1]) : 1;
  const clipId = useId();
  const content = (
    <G transform={transform && [...transform]}>
      <ShapeList
        shapes={shapes}
        minStrokeWidth={minStrokeWidth / scale}
        fillOpacity={fillOpacity}
      />
    </G>
  );
  if (!clip) return content;
  return (
    <>
      <ClipPath id={clipId}>
        <Rect x={clip.x} y={clip.y} width={clip.width} height={clip.height} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>{content}</G>
    </>
  );
});
