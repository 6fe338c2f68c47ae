import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  children: (optionLabel: string, isSelected: boolean) => ReactNode;
}

/** The behavior and accessibility of a single choice, without a look of its own. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  children,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {children(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
