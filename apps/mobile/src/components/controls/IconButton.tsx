import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing, useColor } from '../theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', content: 'text' },
  floating: { background: 'surface', content: 'text' },
  accent: { background: 'accent', content: 'onAccent' },
  media: { background: 'mediaOverlay', content: 'onMedia' },
} as const;

export interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Visible text after the icon. */
  caption?: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  label,
  icon,
  onPress,
  caption,
  variant = 'surface',
}: IconButtonProps): ReactNode {
  const { background, content } = VARIANTS[variant];
  const backgroundColor = useColor(background);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        caption !== undefined && styles.captioned,
        variant === 'floating' && styles.floating,
        { backgroundColor },
      ]}
    >
      <Icon icon={icon} color={content} size={caption === undefined ? 20 : 17} />
      {caption !== undefined && (
        <AppText variant="detailStrong" color={content}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  captioned: { gap: 6, paddingHorizontal: spacing.md },
  floating: { boxShadow: FLOATING_SHADOW },
});
