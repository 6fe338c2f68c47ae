import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** Keeps a word on one line when three segments share 320 points. */
const MAX_TEXT_SCALE = 1.35;

export function SegmentedControl<Value>(choiceProps: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <RadioGroup
      {...choiceProps}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
      optionStyle={styles.target}
    >
      {(label, isSelected) => (
        <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceSelected }]}>
          <AppText
            variant={isSelected ? 'detailStrong' : 'detail'}
            color={isSelected ? 'text' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {label}
          </AppText>
        </View>
      )}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.image },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.image - 3,
  },
});
