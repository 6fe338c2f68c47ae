import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { layoutStyles, MIN_TOUCH_SIZE, spacing } from '../../../components/theme';

interface StatisticsCardProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function StatisticsCard({ title, onSeeAll, children }: StatisticsCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={[layoutStyles.row, styles.header]}>
        <AppText role="heading" variant="card" style={layoutStyles.fill}>
          {title}
        </AppText>
        {onSeeAll && (
          <TextButton label="See all" accessibilityLabel={`See all: ${title}`} onPress={onSeeAll} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { minHeight: MIN_TOUCH_SIZE },
});
