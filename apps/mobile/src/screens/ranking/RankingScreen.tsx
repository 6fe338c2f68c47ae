import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { QueryContent } from '../../components/states/QueryContent';
import { RANKING_ROW_HEIGHT, RankingRow } from '../../components/statistics/RankingRow';
import { layoutStyles } from '../../components/theme';
import type { EventSummary } from '../../domain/records';
import { useCatalog } from '../../hooks/records/catalog';
import { useOpenEventSelection, useStatistics } from '../../hooks/statistics/statistics';
import type { RootStackParameters, ScreenProps } from '../../navigation/routes/routeParameters';

export function RankingScreen({ route }: ScreenProps<'Ranking'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="your statistics">
      {({ events }) => <RankingList events={events} {...route.params} />}
    </QueryContent>
  );
}

function RankingList({
  events,
  type,
  filter,
}: RootStackParameters['Ranking'] & { events: EventSummary[] }): ReactNode {
  const paddingBottom = useBottomPadding();
  const openEventSelection = useOpenEventSelection();
  const entries = useStatistics(events, filter).rankings[type];
  const maxEventCount = entries[0]?.events.length ?? 0;

  return (
    <LegendList
      data={entries}
      keyExtractor={(entry) => entry.key}
      renderItem={({ item }) => (
        <RankingRow
          type={type}
          entry={item}
          maxEventCount={maxEventCount}
          onPress={() => openEventSelection(item.name, item.events)}
        />
      )}
      estimatedItemSize={RANKING_ROW_HEIGHT}
      recycleItems
      style={layoutStyles.fill}
      contentContainerStyle={{ paddingBottom, ...layoutStyles.screenMargin }}
    />
  );
}
