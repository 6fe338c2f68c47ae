import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, layoutStyles, radii, useTheme } from '../theme';

/** Marks the center of its parent. An approximate position is a wide area without a dot. */
export function PositionDot({ isApproximate = false }: { isApproximate?: boolean }): ReactNode {
  const { accent } = useTheme().colors;
  return (
    <View style={[layoutStyles.passiveOverlay, layoutStyles.centered]}>
      <View
        style={[
          styles.halo,
          isApproximate && styles.area,
          { backgroundColor: `${accent}40`, borderColor: accent },
        ]}
      >
        {!isApproximate && <MapDot />}
      </View>
    </View>
  );
}

export const MAP_DOT_SIZE = 18;

export function MapDot(): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useTheme().colors.accent }]} />;
}

const styles = StyleSheet.create({
  halo: { padding: 13, borderRadius: radii.pill },
  area: { padding: 42, borderWidth: 1.5 },
  dot: {
    width: MAP_DOT_SIZE,
    height: MAP_DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: fixedColors.onMedia,
  },
});
