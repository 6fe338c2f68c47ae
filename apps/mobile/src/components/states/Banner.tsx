import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { spacing, type ColorName } from '../theme';

export interface BannerProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, iconColor, title, message, action }: BannerProps): ReactNode {
  return (
    <Card style={[styles.banner, action && styles.withAction]}>
      <Icon icon={icon} color={iconColor} size={22} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  withAction: { paddingBottom: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
