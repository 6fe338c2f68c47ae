import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColor, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'text' }: BadgeProps): ReactNode {
  const backgroundColor = useColor(color === 'onMedia' ? 'mediaOverlay' : 'surfaceRaised');
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
