import { LegendList } from '@legendapp/list/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, spacing } from '../../components/theme';
import { joinDetails } from '../../domain/formatter';
import { describeRejection } from '../../domain/import/importMessages';
import type { RejectedRow } from '../../domain/import/importPlan';
import type { RowCorrections } from './useRowCorrections';

/** A scrolling screen: `children`, then every rejected row. */
export function RejectedRowList({
  corrections: { remainingRows, openRow },
  children,
}: {
  corrections: RowCorrections;
  children: ReactNode;
}): ReactNode {
  function renderRow({ item: row }: { item: RejectedRow }): ReactNode {
    return (
      <RowCard style={styles.row}>
        <ListRow
          leading={<Icon icon={CircleAlert} />}
          title={joinDetails(`Row ${row.rowNumber}`, row.draft.artistNames?.[0] ?? row.draft.venue?.name)}
          subtitle={describeRejection(row.reason)}
          onPress={() => openRow(row)}
        />
      </RowCard>
    );
  }

  return (
    <LegendList
      data={remainingRows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {remainingRows.length > 0 && <Section title="Need a look">{null}</Section>}
        </View>
      }
      ListHeaderComponentStyle={layoutStyles.listHeader}
      estimatedItemSize={68}
      recycleItems
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={layoutStyles.fill}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { marginHorizontal: spacing.lg, marginBottom: 6 },
});
