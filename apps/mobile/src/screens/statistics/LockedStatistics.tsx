import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabScreen } from '../../components/layout/TabScreen';
import { Banner } from '../../components/states/Banner';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, spacing } from '../../components/theme';
import { usePrice, useStoreActions } from '../../hooks/statistics/entitlement';
import { BarChart } from './cards/BarChart';
import { TotalsCard } from './cards/TotalsCard';

const EXAMPLE_TOTALS = { eventCount: 275, artistCount: 188, venueCount: 74, cityCount: 29, countryCount: 11 };
const EXAMPLE_BARS = [38, 43, 4, 7, 38, 46, 42, 57].map((value, index) => ({
  value,
  axisLabel: `’${18 + index}`,
  label: '',
}));
const BENEFITS = [
  { icon: ChartColumn, text: 'By year, artist, venue and country' },
  { icon: Sparkles, text: 'A year in review to share' },
  { icon: FileSpreadsheet, text: 'Export to CSV' },
];

export function LockedStatistics({ isAwaitingApproval }: { isAwaitingApproval: boolean }): ReactNode {
  const priceQuery = usePrice();
  const { runningAction, startAction } = useStoreActions();

  return (
    <TabScreen
      title="Statistics"
      actions={
        <IconButton
          label="Export CSV"
          caption="Export CSV"
          icon={Lock}
          onPress={() => startAction('purchase')}
        />
      }
    >
      <ScrollScreen>
        {isAwaitingApproval && (
          <Banner
            icon={Hourglass}
            iconColor="warning"
            title="Waiting for approval"
            message="Statistics unlock as soon as the purchase is approved."
          />
        )}
        {priceQuery.isError && (
          <Banner
            icon={CloudOff}
            iconColor="warning"
            title="Couldn’t reach the store"
            message="Check your connection, and that you’re signed in to the store."
            action={{ label: 'Try again', onPress: () => void priceQuery.refetch() }}
          />
        )}
        <View accessible role="img" aria-label="An example of the statistics" style={layoutStyles.stack}>
          <TotalsCard totals={EXAMPLE_TOTALS} period="since 2018" badge="Example" />
          <Card style={styles.chart}>
            <BarChart bars={EXAMPLE_BARS} />
          </Card>
        </View>
        <View style={styles.benefits}>
          <AppText role="heading" variant="section">
            See your history in numbers
          </AppText>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} style={[layoutStyles.row, layoutStyles.stack]}>
              <Icon icon={icon} />
              <AppText style={layoutStyles.fill}>{text}</AppText>
            </View>
          ))}
        </View>
      </ScrollScreen>
      <View style={styles.footer}>
        <Button
          label={priceQuery.data ? `Unlock · ${priceQuery.data}` : 'Unlock'}
          isBusy={priceQuery.isPending || runningAction === 'purchase'}
          onPress={() => startAction('purchase')}
        />
        <View style={[layoutStyles.wrappingRow, styles.terms]}>
          <AppText variant="detail" color="textSecondary">
            Pay once. No subscription.
          </AppText>
          <TextButton
            label={runningAction === 'restore' ? 'Restoring…' : 'Restore'}
            onPress={() => startAction('restore')}
          />
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.md },
  benefits: { gap: 10 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  terms: { justifyContent: 'center', rowGap: 0 },
});
