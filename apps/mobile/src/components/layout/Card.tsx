import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '../theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.surface }, style]}>{children}</View>
  );
}

/** A card without padding that draws a separator between its children. */
export function RowCard({ children, style }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && [styles.separated, { borderTopColor: colors.separator }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  separated: { borderTopWidth: 1 },
});
