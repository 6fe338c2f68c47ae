import type { ReactNode } from 'react';
import type { Statistics } from '../../domain/statistics/statistics';
import type { StatisticsFilter } from '../../domain/statistics/statisticsFilter';
import { MonthChart, WeekdayChart, YearChart } from './cards/ChartCards';
import { BestRatedCard, MilestonesCard } from './cards/HighlightCards';
import { RankingCard } from './cards/RankingCard';
import { TotalsCard } from './cards/TotalsCard';
import { YearLinks } from './cards/YearLinks';

export function StatisticsCards({
  statistics,
  filter,
}: {
  statistics: Statistics;
  filter: StatisticsFilter;
}): ReactNode {
  const { totals, years, rankings } = statistics;
  const hasSeveralYears = years.length > 1;
  const latestYear = years.at(-1);
  const rankingProps = { rankings, filter };

  return (
    <>
      <TotalsCard totals={totals} period={`${hasSeveralYears ? 'since' : 'in'} ${years[0]?.year}`} />
      {hasSeveralYears ? (
        <YearChart metric="events" years={years} />
      ) : (
        <MonthChart months={statistics.months} />
      )}
      <RankingCard type="artists" {...rankingProps} />
      {latestYear && <YearLinks summary={latestYear} role={filter.role} hasNewArtistRow={!hasSeveralYears} />}
      {hasSeveralYears && <YearChart metric="newArtists" years={years} />}
      <RankingCard type="venues" {...rankingProps} />
      <RankingCard type="cities" {...rankingProps} />
      <RankingCard type="countries" {...rankingProps} />
      {filter.year === null && <YearChart metric="countries" years={years} />}
      <WeekdayChart weekdays={statistics.weekdays} />
      <MilestonesCard milestones={statistics.milestones} />
      <BestRatedCard events={statistics.bestRatedEvents} />
    </>
  );
}
