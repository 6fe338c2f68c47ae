import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { spacing } from '../theme';

export function FormIntroduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs, paddingBottom: spacing.xs } });
