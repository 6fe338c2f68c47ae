import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColor, type ColorName } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control that contains it has the accessibility label. */
export function Icon({ icon: Glyph, color = 'accent', size = 20, isFilled = false }: IconProps): ReactNode {
  const iconColor = useColor(color);
  return (
    <View aria-hidden>
      <Glyph size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </View>
  );
}
