import { MAX_RATING } from '@concert-history/protocol/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const CELL_SIZE = 24;
const STAR_OUTLINE = 'l2.9 6 6.6 .9 -4.8 4.6 1.2 6.5 -5.9 -3.1 -5.9 3.1 1.2 -6.5 -4.8 -4.6 6.6 -.9z';

function buildStarPath(startIndex: number, endIndex: number): string {
  const starPaths = Array.from(
    { length: MAX_RATING },
    (_, index) => `M${(index + 0.5) * CELL_SIZE} 2.5${STAR_OUTLINE}`,
  );
  return starPaths.slice(startIndex, endIndex).join('');
}

/** One SVG instead of five icons, because every list row has one. */
export function RatingStars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`}>
      <Svg
        width={size * MAX_RATING}
        height={size}
        viewBox={`0 0 ${CELL_SIZE * MAX_RATING} ${CELL_SIZE}`}
        strokeWidth={1.8}
        strokeLinejoin="round"
      >
        <Path d={buildStarPath(0, rating)} fill={colors.ratingIcon} stroke={colors.ratingIcon} />
        {rating < MAX_RATING && (
          <Path d={buildStarPath(rating, MAX_RATING)} fill="none" stroke={colors.textSecondary} />
        )}
      </Svg>
    </View>
  );
}
