import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TicketFan } from '../../components/art/TicketFan';
import { AppText } from '../../components/text/AppText';
import { layoutStyles, spacing } from '../../components/theme';
import { WelcomeActions } from './WelcomeActions';

export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const artWidth = Math.max(160, Math.min(frame.width - spacing.xxl, frame.height - 470));

  return (
    <ScrollView
      contentContainerStyle={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <View style={[layoutStyles.centered, styles.introduction]}>
        <TicketFan width={artWidth} />
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {'Every show,\nkept for good.'}
        </AppText>
        <AppText color="textSecondary" align="center" style={layoutStyles.screenMargin}>
          {'The concerts you saw and played, with their photos and places.\nNo ads, no tracking.'}
        </AppText>
      </View>
      <WelcomeActions />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg },
  introduction: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  title: { marginTop: spacing.lg, fontSize: 40, lineHeight: 44 },
});
