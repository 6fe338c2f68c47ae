import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../domain/map/projection';

interface MeasuredViewProps {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Renders its children once its own size is known. */
export function MeasuredView({ style, children }: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && children(size)}
    </View>
  );
}
