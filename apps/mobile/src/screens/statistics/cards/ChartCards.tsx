import type { ReactNode } from 'react';
import type { EventSummary } from '../../../domain/records';
import type { Statistics } from '../../../domain/statistics/statistics';
import type { YearSummary } from '../../../domain/statistics/timeline';
import { useOpenEventSelection } from '../../../hooks/statistics/statistics';
import { useFormatter } from '../../../hooks/useDependencies';
import { BarChart } from './BarChart';
import { ChartOverview } from './ChartOverview';
import { StatisticsCard } from './StatisticsCard';

/** More bars than this fit on no phone. */
const MAX_VISIBLE_BAR_COUNT = 17;

interface Bucket {
  name: string;
  axisLabel: string;
  events: EventSummary[];
  /** Defaults to the number of events. */
  value?: number;
}

interface ChartCardProps {
  title: string;
  buckets: Bucket[];
  noun?: readonly [singular: string, plural?: string];
}

function ChartCard({ title, buckets, noun = ['concert'] }: ChartCardProps): ReactNode {
  const { formatCount } = useFormatter();
  const openEventSelection = useOpenEventSelection();
  const bars = buckets.map(({ name, axisLabel, events, value = events.length }) => ({
    value,
    axisLabel,
    label: `${name}: ${formatCount(value, ...noun)}`,
    onPress: () => openEventSelection(name, events),
  }));

  if (bars.every((bar) => bar.value === 0)) return null;
  return (
    <StatisticsCard title={title}>
      <BarChart bars={bars} />
      {bars.length > MAX_VISIBLE_BAR_COUNT && (
        <ChartOverview
          values={bars.map((bar) => bar.value)}
          firstLabel={buckets[0]?.name ?? ''}
          lastLabel={buckets.at(-1)?.name ?? ''}
        />
      )}
    </StatisticsCard>
  );
}

const YEAR_METRICS = {
  events: {
    title: 'Concerts per year',
    noun: ['concert'],
    getContent: ({ events }: YearSummary) => ({ events }),
  },
  countries: {
    title: 'Countries per year',
    noun: ['country', 'countries'],
    getContent: ({ events, countryCount }: YearSummary) => ({ events, value: countryCount }),
  },
  newArtists: {
    title: 'New artists per year',
    noun: ['new artist'],
    getContent: ({ newArtistEvents, newArtistCount }: YearSummary) => ({
      events: newArtistEvents,
      value: newArtistCount,
    }),
  },
} as const;

export function YearChart({
  metric,
  years,
}: {
  metric: keyof typeof YEAR_METRICS;
  years: YearSummary[];
}): ReactNode {
  const { title, noun, getContent } = YEAR_METRICS[metric];
  const buckets = years.map((summary) => {
    const name = String(summary.year);
    return { name, axisLabel: years.length > 6 ? `’${name.slice(2)}` : name, ...getContent(summary) };
  });
  return <ChartCard title={title} noun={noun} buckets={buckets} />;
}

export function MonthChart({ months }: Pick<Statistics, 'months'>): ReactNode {
  const { formatMonth } = useFormatter();
  const buckets = months.map(({ month, events }) => ({
    name: formatMonth(month, 'month'),
    axisLabel: formatMonth(month, 'narrowMonth'),
    events,
  }));
  return <ChartCard title="Concerts per month" buckets={buckets} />;
}

export function WeekdayChart({ weekdays }: Pick<Statistics, 'weekdays'>): ReactNode {
  const { formatWeekday } = useFormatter();
  const buckets = weekdays.map(({ weekday, events }) => ({
    name: formatWeekday(weekday, 'weekday'),
    axisLabel: formatWeekday(weekday, 'shortWeekday'),
    events,
  }));
  return <ChartCard title="Nights of the week" buckets={buckets} />;
}
