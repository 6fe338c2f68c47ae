import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { BRAND_COVER } from '../../domain/coverArt';
import { PATTERN_COMPONENTS } from './patterns';

/** The complete rings without a background. `style` gives their absolute position. */
export function BrandRings({ size, style }: { size: number; style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View aria-hidden style={[{ position: 'absolute' }, style]}>
      <Svg width={size} height={size} viewBox="-16 -28 132 132">
        <PATTERN_COMPONENTS.rings {...BRAND_COVER} offset={0} />
      </Svg>
    </View>
  );
}
