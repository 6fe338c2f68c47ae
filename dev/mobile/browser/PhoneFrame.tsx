import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_PHONE_WIDTH = 440;
const DESKTOP_FRAME = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Renders at phone size, with the safe-area insets of a phone of that size. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const isDesktop = window.width > MAX_PHONE_WIDTH;
  const width = isDesktop ? DESKTOP_FRAME.width : window.width;
  const height = isDesktop ? Math.min(DESKTOP_FRAME.height, window.height) : window.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View style={{ width, height, overflow: 'hidden', borderRadius: isDesktop ? 40 : 0 }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={height > 700 ? NOTCH_INSETS : HOME_BUTTON_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
