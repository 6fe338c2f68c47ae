import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { View } from 'react-native';
import { formatEventsAsCsv } from '../../domain/csv/eventCsv';
import type { EventSummary } from '../../domain/records';
import { computeStatistics, type Statistics } from '../../domain/statistics/statistics';
import type { StatisticsFilter } from '../../domain/statistics/statisticsFilter';
import { useToday } from '../device/useToday';
import type { Mutation } from '../queryClient';
import { useDependencies } from '../useDependencies';

export function useStatistics(events: readonly EventSummary[], { year, role }: StatisticsFilter): Statistics {
  const today = useToday();
  return useMemo(() => computeStatistics(events, { year, role }, today), [events, year, role, today]);
}

/** The returned function opens the list of the events behind a bar or a row. */
export function useOpenEventSelection(): (title: string, events: readonly EventSummary[]) => void {
  const navigation = useNavigation();
  return (title, events) =>
    navigation.navigate('EventSelection', { title, eventIds: events.map((event) => event.id) });
}

export function useExportCsv(): Mutation<readonly EventSummary[]> {
  const { sharing } = useDependencies();
  const today = useToday();
  return useMutation({
    mutationFn: (events) => sharing.shareCsv(`concerts-${today}.csv`, formatEventsAsCsv(events)),
    meta: { errorMessage: 'Couldn’t export your concerts. Try again.' },
  });
}

export function useSharePoster(year: number): Mutation<View> {
  const { sharing } = useDependencies();
  return useMutation({
    mutationFn: (view) => sharing.shareViewAsPng(`concerts-${year}.png`, view),
    meta: { errorMessage: 'Couldn’t create the image. Try again.' },
  });
}
