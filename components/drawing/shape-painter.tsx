import { memo, useId, type ReactElement } from 'react';
import { ClipPath, G, Path, Rect, Text } from 'react-native-svg';

import { PAGE_FONT_FAMILIES } from '@/constants/typography';
import { composeMatrices, IDENTITY_MATRIX } from '@/core/geometry/matrix';
import { PAPER_WHITE } from '@/core/scene/colours';
import { isDeepEqual } from '@/core/structural-sharing';
import type { Matrix, Rect as Bounds } from '@/types/geometry';
import type { PathShape, Shape, TextShape } from '@/types/scene';

/** What a shape takes from the groups around it. */
interface InheritedProps {
  /** Always set, because iOS keeps the old matrix of a mounted shape whose transform is removed. */
  transform: Matrix;
  /** Applied per path, because group opacity allocates a second bitmap on Android. */
  fillOpacity?: number;
}

interface ShapeListProps extends Partial<InheritedProps> {
  shapes: readonly Shape[];
  /** Reaches into clipped groups (placed pages) but no others, whose fine rules it would clog. */
  minStrokeWidth?: number;
}

export function ShapeList(props: ShapeListProps) {
  return renderShapes(props, '');
}

/** A group is a native view, so one without a clip passes its transform to its shapes instead. */
function renderShapes(props: ShapeListProps, keyPrefix: string): ReactElement[] {
  const { shapes, minStrokeWidth = 0, transform = IDENTITY_MATRIX, fillOpacity } = props;
  const strokeScale = getStrokeScale(shapes, minStrokeWidth);
  return shapes.flatMap((shape, index) => {
    const key = `${keyPrefix}/${shape.key ?? index}`;
    switch (shape.kind) {
      case 'path':
        return (
          <PathPainter
            key={key}
            path={shape}
            strokeWidth={shape.stroke ? (shape.strokeWidth ?? 1) * strokeScale : 0}
            transform={transform}
            fillOpacity={fillOpacity}
          />
        );
      case 'text':
        return <TextPainter key={key} shape={shape} transform={transform} />;
      case 'group': {
        const { clip, transform: ownTransform = IDENTITY_MATRIX } = shape;
        const contentProps = { shapes: shape.shapes, transform: ownTransform, fillOpacity };
        if (!clip) {
          const composedTransform = composeMatrices(ownTransform, transform);
          return renderShapes({ ...contentProps, transform: composedTransform }, key);
        }
        const scale = Math.hypot(ownTransform[0], ownTransform[1]);
        return (
          <ClippedGroup key={key} clip={clip} transform={transform}>
            <ShapeList {...contentProps} minStrokeWidth={minStrokeWidth / scale} />
          </ClippedGroup>
        );
      }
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

// Props are compared deeply, so that `memo` skips equal shapes, not only identical ones.

const PathPainter = memo(function PathPainter({
  path,
  strokeWidth,
  transform,
  fillOpacity,
}: InheritedProps & { path: PathShape; strokeWidth: number }) {
  const fillRule = path.fillRule ?? 'nonzero';
  return (
    <Path
      // Android never resets a mounted path from even-odd to nonzero.
      key={fillRule}
      d={path.data}
      transform={[...transform]}
      fill={path.fill ?? 'none'}
      fillRule={fillRule}
      fillOpacity={fillOpacity}
      stroke={path.stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={path.dash}
      strokeLinecap={path.lineCap}
      strokeLinejoin={path.lineJoin}
    />
  );
}, isDeepEqual);

/**
 * Both platforms draw unhinted glyph outlines, so millimetre font sizes scale cleanly. Neither
 * supports `paint-order`, so the halo is a stroked copy underneath.
 */
const TextPainter = memo(function TextPainter({
  shape,
  transform,
}: InheritedProps & { shape: TextShape }) {
  const textProps = {
    x: shape.x,
    y: shape.y,
    fontSize: shape.fontSize,
    fontFamily: shape.bold ? PAGE_FONT_FAMILIES.bold : PAGE_FONT_FAMILIES.regular,
    textAnchor: shape.anchor,
  };
  return (
    <G transform={[...transform]}>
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
    </G>
  );
}, isDeepEqual);

function ClippedGroup({
  clip,
  transform,
  children,
}: InheritedProps & { clip: Bounds; children: ReactElement }) {
  const clipId = useId();
  return (
    <G transform={[...transform]}>
      <ClipPath id={clipId}>
        <Rect x={clip.x} y={clip.y} width={clip.width} height={clip.height} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
}
