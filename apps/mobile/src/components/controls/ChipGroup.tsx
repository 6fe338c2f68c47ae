import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Arranges the chips in four equal columns. */
  isGrid?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isGrid,
}: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isGrid && styles.gridCell]}
          >
            <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
              <AppText variant="detailStrong" color={isSelected ? 'background' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  gridCell: { flexGrow: 1, minWidth: '21%' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
  },
});
