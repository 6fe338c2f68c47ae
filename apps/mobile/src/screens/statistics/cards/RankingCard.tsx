import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RankingRow } from '../../../components/statistics/RankingRow';
import type { RankingType } from '../../../domain/statistics/rankings';
import type { Statistics } from '../../../domain/statistics/statistics';
import type { StatisticsFilter } from '../../../domain/statistics/statisticsFilter';
import { useOpenEventSelection } from '../../../hooks/statistics/statistics';
import { StatisticsCard } from './StatisticsCard';

const TOP_ENTRY_COUNT = 5;

interface RankingCardProps extends Pick<Statistics, 'rankings'> {
  type: RankingType;
  filter: StatisticsFilter;
}

export function RankingCard({ type, rankings, filter }: RankingCardProps): ReactNode {
  const navigation = useNavigation();
  const openEventSelection = useOpenEventSelection();
  const [firstEntry] = rankings[type];
  if (!firstEntry) return null;

  return (
    <StatisticsCard title={`Top ${type}`} onSeeAll={() => navigation.navigate('Ranking', { type, filter })}>
      {rankings[type].slice(0, TOP_ENTRY_COUNT).map((entry) => (
        <RankingRow
          key={entry.key}
          type={type}
          entry={entry}
          maxEventCount={firstEntry.events.length}
          onPress={() => openEventSelection(entry.name, entry.events)}
        />
      ))}
    </StatisticsCard>
  );
}
