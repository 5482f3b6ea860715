import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { outlineLayerText } from '@/core/canvas/text-outlines';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { ViewFrame } from '@/types/canvas';
import type { ImageLayer, SceneLayer, ShapeLayer } from '@/types/scene';

import { ImageLayerView } from './image-layer-view';
import { ShapeList } from './shape-painter';
import { layerStyles } from './view-styles';

interface ScenePainterProps {
  layers: readonly SceneLayer[];
  image: DecodedImage | null;
  /** Its viewport maps paper millimetres to view points. */
  frame: ViewFrame;
  maskOpacity?: number;
  /** The thinnest stroke in view points, by the last `/`-separated segment of a layer's key. */
  minStrokeWidths?: Readonly<Record<string, number>>;
  onImageDisplay?: (layerKey: string) => void;
}

/** Paints at its parent's origin, with no background and no clipping to the page. */
export function ScenePainter(props: ScenePainterProps) {
  const { layers, image, frame, maskOpacity, minStrokeWidths, onImageDisplay } = props;
  return groupLayers(layers.map(outlineLayerText)).map((group, index) =>
    Array.isArray(group) ? (
      <ViewportSvg key={index} frame={frame}>
        {group.map((layer) => (
          <ShapeList
            key={layer.key}
            shapes={layer.shapes}
            minStrokeWidth={(minStrokeWidths?.[getLayerName(layer)] ?? 0) / frame.viewport.scale}
            fillOpacity={layer.isMask ? maskOpacity : undefined}
          />
        ))}
      </ViewportSvg>
    ) : (
      image && (
        <ImageLayerView
          key={group.key}
          image={image}
          layer={group}
          viewport={frame.viewport}
          onDisplay={onImageDisplay && (() => onImageDisplay(group.key))}
        />
      )
    ),
  );
}

/** A view-sized Svg whose children are in content coordinates. */
export function ViewportSvg({ frame, children }: { frame: ViewFrame; children: ReactNode }) {
  const { x, y, scale } = frame.viewport;
  // The native Svg truncates its size to whole points, which would rescale the viewBox.
  const width = Math.ceil(frame.size.width);
  const height = Math.ceil(frame.size.height);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-x / scale} ${-y / scale} ${width / scale} ${height / scale}`}
      style={layerStyles.nonInteractive}
    >
      {children}
    </Svg>
  );
}

function getLayerName({ key }: ShapeLayer): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

/** Each Svg is a view-sized bitmap, so adjacent shape layers share one and empty ones get none. */
function groupLayers(layers: readonly SceneLayer[]): (ImageLayer | ShapeLayer[])[] {
  const groups: (ImageLayer | ShapeLayer[])[] = [];
  for (const layer of layers) {
    const lastGroup = groups.at(-1);
    if (layer.kind === 'image') groups.push(layer);
    else if (layer.shapes.length === 0) continue;
    else if (Array.isArray(lastGroup)) lastGroup.push(layer);
    else groups.push([layer]);
  }
  return groups;
}
