import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { CoverDesign } from '../../domain/coverArt';
import { layoutStyles } from '../theme';
import { PATTERN_COMPONENTS } from './patterns';

/** Fills its parent, unless `style` positions it. */
export function CoverArt({
  design,
  style,
}: {
  design: CoverDesign;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const Pattern = PATTERN_COMPONENTS[design.pattern];
  return (
    <View
      aria-hidden
      style={[layoutStyles.passiveOverlay, styles.clip, { backgroundColor: design.palette.dark }, style]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Pattern {...design} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
