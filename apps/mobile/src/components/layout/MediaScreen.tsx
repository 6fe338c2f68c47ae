import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { fixedColors, layoutStyles, MIN_TOUCH_SIZE, spacing } from '../theme';

interface MediaScreenProps {
  /** Controls to the right of the close button. */
  topBar?: ReactNode;
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** A dark, full-screen surface with floating controls, for photos, the fly-over and the camera. */
export function MediaScreen({ topBar, bottomBar, children }: MediaScreenProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {children}
      <View style={[layoutStyles.row, styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton label="Close" icon={X} variant="media" onPress={() => navigation.goBack()} />
        {topBar}
      </View>
      <View style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>{bottomBar}</View>
    </View>
  );
}

export function MediaCaption({ text }: { text: string }): ReactNode {
  return (
    <View style={[layoutStyles.centered, styles.caption]}>
      <AppText variant="detailStrong" color="onMedia" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.mediaBackground },
  bar: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: fixedColors.mediaOverlay,
  },
});
