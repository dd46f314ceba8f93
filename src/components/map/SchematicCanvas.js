import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getPathData } from '../../route';
import { colors } from '../../theme';
import { ROUTE_WIDTH } from './pinStyles';

const MAX_OVERVIEW_SCALE = 1 / 30;

const RouteLine = memo(function RouteLine({ positions, projection }) {
  return (
    <Path
      testID="route-line"
      d={getPathData(positions.map(projection.project))}
      fill="none"
      stroke={colors.primary}
      strokeWidth={ROUTE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      vectorEffect="non-scaling-stroke"
    />
  );
});

function getLineOffsets(origin, spacing, length) {
  const first = origin - Math.floor(origin / spacing) * spacing;
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => first + index * spacing);
}

function getGridPathData({ width, height, offsetX, offsetY }, spacing) {
  return [
    ...getLineOffsets(offsetX, spacing, width).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...getLineOffsets(offsetY, spacing, height).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ].join('');
}

/** The grid and the route. Lines keep their path data and move with one transform. */
export function SchematicCanvas({ viewport, projection, chunks, gridSpacing }) {
  const { width, height, scale, offsetX, offsetY } = viewport;
  const visibleChunks = chunks.filter(({ corners }) =>
    viewport.isVisible(...corners.map(viewport.toPixel)),
  );
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={getGridPathData(viewport, gridSpacing)} stroke={colors.mapGrid} />
      <G transform={`matrix(${scale} 0 0 ${scale} ${offsetX} ${offsetY})`}>
        {visibleChunks.map((chunk) => (
          <RouteLine
            key={chunk.key}
            positions={scale <= MAX_OVERVIEW_SCALE ? chunk.overviewPositions : chunk.positions}
            projection={projection}
          />
        ))}
      </G>
    </Svg>
  );
}
