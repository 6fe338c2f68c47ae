import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The padding that keeps the end of the content clear of the home indicator, unless a tab bar does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  return spacing.lg + (hasTabBar ? 0 : insets.bottom);
}
