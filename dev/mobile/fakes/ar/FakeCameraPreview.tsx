import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { layoutStyles } from '../../../../apps/mobile/src/components/theme';

const ROOF_HEIGHTS = [56, 59, 57, 55, 59, 58, 56, 60, 57, 55, 59, 57, 58];
const SKYLINE = `M0 100${ROOF_HEIGHTS.map((height) => `V${height}h8`).join('')}V100z`;

export function FakeCameraPreview(): ReactNode {
  return (
    <LinearGradient
      testID="camera"
      colors={['#27406F', '#6D5A72', '#C98458']}
      locations={[0, 0.28, 0.6]}
      style={layoutStyles.passiveOverlay}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={SKYLINE} fill="#2E2A38" />
      </Svg>
    </LinearGradient>
  );
}
