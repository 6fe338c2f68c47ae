import type { ReactNode } from 'react';
import { isVenue, type RecordGroup } from '../../domain/events/grouping';
import { formatLocation } from '../../domain/venues/countries';
import { useFormatter } from '../../hooks/useDependencies';
import { Thumbnail } from '../art/Cover';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface RecordRowProps extends Pick<ListRowProps, 'query' | 'onPress' | 'trailing' | 'value'> {
  group: RecordGroup;
}

/** An artist or a venue with its cover art and event count. */
export function RecordRow({ group: { record, events }, ...rowProps }: RecordRowProps): ReactNode {
  const { formatCount } = useFormatter();
  return (
    <ListRow
      title={record.name}
      subtitle={isVenue(record) ? formatLocation(record.city, record.countryCode) : undefined}
      value={formatCount(events.length, 'concert')}
      leading={<Thumbnail name={record.name} size={isVenue(record) ? 40 : 34} isRound={!isVenue(record)} />}
      {...rowProps}
    />
  );
}
