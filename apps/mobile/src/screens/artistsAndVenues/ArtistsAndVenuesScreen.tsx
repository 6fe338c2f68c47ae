import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AddEventButton } from '../../components/events/AddEventButton';
import { SearchableRecordList } from '../../components/records/SearchableRecordList';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { layoutStyles } from '../../components/theme';
import { listArtistGroups, listVenueGroups } from '../../domain/events/suggestions';
import type { Catalog } from '../../domain/records';
import { useCatalog } from '../../hooks/records/catalog';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';

const RECORD_TYPE_OPTIONS = [
  { value: 'artists', label: 'Artists' },
  { value: 'venues', label: 'Venues' },
] as const;

export function ArtistsAndVenuesScreen(): ReactNode {
  const catalogQuery = useCatalog();
  const { openRecord } = useRecordNavigation();
  const [recordType, setRecordType] = useState<'artists' | 'venues'>('artists');

  function renderRecords(catalog: Catalog): ReactNode {
    const groups = recordType === 'artists' ? listArtistGroups(catalog) : listVenueGroups(catalog);
    if (groups.length === 0) {
      return (
        <MessageState title={`No ${recordType} yet`} message="They appear here as you log concerts.">
          <AddEventButton />
        </MessageState>
      );
    }
    return (
      <SearchableRecordList
        key={recordType}
        searchLabel={`Search ${recordType}`}
        groups={groups}
        onSelect={(group) => openRecord(group.record)}
      />
    );
  }

  return (
    <>
      <View style={layoutStyles.screenMargin}>
        <SegmentedControl
          label="Show"
          options={RECORD_TYPE_OPTIONS}
          value={recordType}
          onChange={setRecordType}
        />
      </View>
      <QueryContent query={catalogQuery} subject={`your ${recordType}`}>
        {renderRecords}
      </QueryContent>
    </>
  );
}
