import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Arranges the chips in four equal columns. */
  isGrid?: boolean;
}

export function ChipGroup<Value>({ isGrid, ...choiceProps }: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <RadioGroup
      {...choiceProps}
      style={styles.group}
      optionStyle={[styles.target, isGrid && styles.gridCell]}
    >
      {(label, isSelected) => (
        <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
          <AppText variant="detailStrong" color={isSelected ? 'background' : 'text'}>
            {label}
          </AppText>
        </View>
      )}
    </RadioGroup>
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
