import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import {
  getWorldSize,
  projectToWorld,
  type Size,
  type Viewport,
} from '../../../../apps/mobile/src/domain/map/projection';
import { getCountryOutlines, OUTLINE_WORLD_SIZE } from './countryOutlines';

export const MAP_COLORS = {
  dark: { water: '#0C121E', land: '#23202C', line: '#3A3647' },
  light: { water: '#C5DBE7', land: '#F3EFE6', line: '#D9D2C3' },
};
type MapColors = typeof MAP_COLORS.dark;

/** From this zoom on, the outlines are too coarse and a grid replaces them. */
const MIN_GRID_ZOOM = 8;

export function buildGridPath({ width, height }: Size, cellSize: number, offsetX = 0, offsetY = 0): string {
  const segments: string[] = [];
  for (let x = -(offsetX % cellSize); x <= width; x += cellSize) segments.push(`M${x} 0V${height}`);
  for (let y = -(offsetY % cellSize); y <= height; y += cellSize) segments.push(`M0 ${y}H${width}`);
  return segments.join('');
}

const Countries = memo(function Countries(): ReactNode {
  return getCountryOutlines().map((outline, index) => <Path key={index} d={outline} />);
});

export function MapBackground({
  viewport,
  size,
  colors,
}: {
  viewport: Viewport;
  size: Size;
  colors: MapColors;
}): ReactNode {
  const worldSize = getWorldSize(viewport.zoom);
  const center = projectToWorld(viewport.center);
  const left = center.x * worldSize - size.width / 2;
  const top = center.y * worldSize - size.height / 2;

  if (viewport.zoom >= MIN_GRID_ZOOM) {
    const cellSize = 32 * 2 ** (viewport.zoom % 1);
    return (
      <Svg {...size} style={{ backgroundColor: colors.land }}>
        <Path d={buildGridPath(size, cellSize, left, top)} stroke={colors.line} />
        <Path d={buildGridPath(size, cellSize * 4, left, top)} stroke={colors.line} strokeWidth={4} />
      </Svg>
    );
  }

  const scale = worldSize / OUTLINE_WORLD_SIZE;
  // The world repeats across the antimeridian.
  const worldIndexes = [-1, 0, 1].filter(
    (index) => (index + 1) * worldSize > left && index * worldSize < left + size.width,
  );
  return (
    <Svg {...size} style={{ backgroundColor: colors.water }}>
      {worldIndexes.map((index) => (
        <G
          key={index}
          transform={`translate(${index * worldSize - left} ${-top}) scale(${scale})`}
          fill={colors.land}
          stroke={colors.line}
          strokeWidth={0.8 / scale}
        >
          <Countries />
        </G>
      ))}
    </Svg>
  );
}
