import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TicketFan } from '../art/TicketFan';
import { useBottomPadding } from '../layout/useBottomPadding';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, radii, spacing, useTheme } from '../theme';

interface MessageProps {
  title: string;
  message: string;
  /** Without it, the art is the ticket fan. */
  icon?: LucideIcon;
  /** The next actions. */
  children?: ReactNode;
}

function IconRings({ icon }: { icon: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: `${colors.accent}1A` }]}>
      <View style={[styles.ring, { backgroundColor: `${colors.accent}33` }]}>
        <View style={[styles.ring, { backgroundColor: colors.accent }]}>
          <Icon icon={icon} color="onAccent" size={32} />
        </View>
      </View>
    </View>
  );
}

/** Art, one sentence and the next action. Use it inside a scroll view. */
export function Message({ title, message, icon, children }: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <View style={layoutStyles.centered}>
        {icon ? <IconRings icon={icon} /> : <TicketFan width={280} />}
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={layoutStyles.stack}>{children}</View>
    </View>
  );
}

/** A `Message` that fills the screen, for empty, error and permission states. */
export function MessageState(props: MessageProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.screen, { paddingBottom }]}
    >
      <Message {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center' },
  message: { gap: 20, padding: spacing.lg },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  ring: { padding: spacing.lg, borderRadius: radii.pill },
});
