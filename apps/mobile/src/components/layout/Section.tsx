import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { layoutStyles, spacing } from '../theme';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

/** A group of form or settings rows under a small label. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.inset}>
        {title}
      </AppText>
      {children}
      {footer !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

interface ContentSectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** Content under a display heading. */
export function ContentSection({ title, accessory, children }: ContentSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={layoutStyles.row}>
        <AppText role="heading" variant="section" style={layoutStyles.fill}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
