import { useNavigation } from '@react-navigation/native';
import { isVenue, type RecordGroup } from '../../domain/events/grouping';
import { useDeleteRecord } from './artistsAndVenues';

interface RecordEditing {
  onEdit: () => void;
  menuActions: { label: string; onSelect: () => void; isDestructive?: boolean }[];
}

/** The header actions of the artist and venue screens. */
export function useRecordEditing({ record, events }: RecordGroup): RecordEditing {
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord(() => navigation.goBack());
  const noun = isVenue(record) ? 'venue' : 'artist';
  const draft = isVenue(record) ? { venue: record } : { artistNames: [record.name] };

  return {
    onEdit() {
      if (isVenue(record)) navigation.navigate('VenueEditor', { venue: record });
      else navigation.navigate('ArtistEditor', { artist: record });
    },
    menuActions: [
      { label: 'Add a concert', onSelect: () => navigation.navigate('EventEditor', { draft }) },
      {
        label: `Merge into another ${noun}`,
        onSelect: () => navigation.navigate('MergeRecord', { source: record }),
      },
      {
        label: `Delete ${noun}`,
        isDestructive: true,
        onSelect: () => void deleteRecord(record, events.length),
      },
    ],
  };
}
