import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { wrapDegrees } from '../../domain/map/angles';

interface BearingAnchorProps {
  bearingDegrees: number;
  heading: SharedValue<number>;
  pointsPerDegree: number;
  width: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Centers its children horizontally on `bearingDegrees`. The parent's center is `heading`. */
export function BearingAnchor({
  bearingDegrees,
  heading,
  pointsPerDegree,
  width,
  style,
  children,
}: BearingAnchorProps): ReactNode {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: wrapDegrees(bearingDegrees - heading.get()) * pointsPerDegree - width / 2 }],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', left: '50%', width, alignItems: 'center' }, style, translation]}
    >
      {children}
    </Animated.View>
  );
}
