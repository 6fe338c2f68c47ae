import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, spacing } from '../theme';

/** Place it directly under the row of its field. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <View accessible role="alert" style={[layoutStyles.row, styles.error]}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText variant="detail" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg + 2, paddingBottom: spacing.md, gap: spacing.md + 2 },
});
