import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../text/AppText';
import { layoutStyles, spacing } from '../theme';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title below the status bar. The tab bar covers the bottom inset. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <View style={[layoutStyles.wrappingRow, styles.header]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <View style={layoutStyles.row}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
