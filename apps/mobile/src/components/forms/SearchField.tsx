import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { layoutStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { AppTextInput } from './AppTextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.row, styles.field, { backgroundColor: colors.surface }]}>
      <Icon icon={Search} color="textSecondary" />
      <AppTextInput
        label={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        style={layoutStyles.fill}
      />
      {value !== '' && (
        <Touchable
          label="Clear search"
          onPress={() => onChange('')}
          style={[layoutStyles.centered, styles.clearButton]}
        >
          <Icon icon={CircleX} color="textSecondary" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.button },
  clearButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
