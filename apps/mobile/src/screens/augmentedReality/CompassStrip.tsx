import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { fixedColors, MIN_TOUCH_SIZE, radii } from '../../components/theme';
import { COMPASS_POINTS, DEGREES_PER_COMPASS_POINT, getCompassPoint } from '../../domain/ar/bearings';
import type { CompassState } from '../../hooks/ar/useCompass';
import { BearingAnchor } from './BearingAnchor';

const TICKS = COMPASS_POINTS.flatMap((point) => [point, '· · ·']);

export function CompassStrip({ compass }: { compass: CompassState }): ReactNode {
  const facedPoint = getCompassPoint(compass.headingDegrees);
  return (
    <View accessible role="img" aria-label={`Facing ${facedPoint}`} style={styles.strip}>
      {TICKS.map((text, index) => (
        <BearingAnchor
          key={index}
          bearingDegrees={(index * DEGREES_PER_COMPASS_POINT) / 2}
          heading={compass.smoothHeading}
          pointsPerDegree={2.5}
          width={40}
        >
          <AppText
            variant="bodyStrong"
            color={text === facedPoint ? 'onMediaAccent' : 'onMedia'}
            allowFontScaling={false}
          >
            {text}
          </AppText>
        </BearingAnchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: fixedColors.mediaOverlay,
  },
});
