import { useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layoutStyles } from '../../../../apps/mobile/src/components/theme';
import type { AerialViewProps } from '../../../../apps/mobile/src/ports/map/maps';
import { buildGridPath } from './MapBackground';

const GROUND_SIZE = { width: 2000, height: 2000 };

/** A grid of city blocks that turns and tilts with the camera. */
export function FakeAerialView({ ref, initialCamera, onReady }: AerialViewProps): ReactNode {
  const [{ headingDegrees, pitchDegrees }, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ setCamera }));
  const transform = [
    { perspective: 1400 },
    { rotateX: `${pitchDegrees}deg` },
    { rotateZ: `${-headingDegrees}deg` },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`Aerial view at ${Math.round(headingDegrees)}°`}
      onLayout={onReady}
      style={[layoutStyles.passiveOverlay, layoutStyles.centered, { backgroundColor: '#1B2638' }]}
    >
      <View
        style={[
          GROUND_SIZE,
          { transform, borderRadius: GROUND_SIZE.width, overflow: 'hidden', backgroundColor: '#38463E' },
        ]}
      >
        <Svg {...GROUND_SIZE}>
          <Path d={buildGridPath(GROUND_SIZE, 80)} stroke="#59615F" strokeWidth={7} />
          <Path d={buildGridPath(GROUND_SIZE, 320)} stroke="#7B7C74" strokeWidth={16} />
        </Svg>
      </View>
    </View>
  );
}
