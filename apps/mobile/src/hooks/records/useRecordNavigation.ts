import { StackActions, useNavigation } from '@react-navigation/native';
import { isVenue } from '../../domain/events/grouping';
import type { Artist, Venue } from '../../domain/records';

export interface RecordNavigation {
  openRecord: (record: Artist | Venue) => void;
  /** Closes the sheet over a detail screen, which then shows `target` instead of the merged record. */
  returnToMergeTarget: (target: Artist | Venue) => void;
}

export function useRecordNavigation(): RecordNavigation {
  const navigation = useNavigation();
  return {
    openRecord(record) {
      if (isVenue(record)) navigation.navigate('VenueDetail', { venueId: record.id });
      else navigation.navigate('ArtistDetail', { artistId: record.id });
    },
    returnToMergeTarget(target) {
      navigation.dispatch(
        isVenue(target)
          ? StackActions.popTo('VenueDetail', { venueId: target.id })
          : StackActions.popTo('ArtistDetail', { artistId: target.id }),
      );
    },
  };
}
