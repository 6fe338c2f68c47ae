import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { textStyles, useColor, type ColorName } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Titles start large, so they scale less than body text, as the system's own titles do. */
const MAX_TITLE_SCALE = 1.4;

/** False inside an image of fixed size, whose text must not follow the system's text size. */
export const FontScalingContext = createContext(true);

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const textColor = useColor(color);
  const isScalable = useContext(FontScalingContext);
  return (
    <Text
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      {...textProps}
      style={[textStyles[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
