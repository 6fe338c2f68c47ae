import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TourReference } from '../../domain/events/eventRelations';
import type {
  Artist,
  ArtistId,
  EventDraft,
  EventId,
  PhotoId,
  Venue,
  VenueDraft,
  VenueId,
} from '../../domain/records';

interface EventEditorParameters {
  /** The initial values. With an id, the editor changes that event. */
  draft?: Partial<EventDraft>;
  /** Returns to the calling screen after saving, instead of opening the event. */
  isDetailSkipped?: boolean;
  /** The result of the venue screens. */
  selectedVenue?: VenueDraft;
}

export type TabParameters = {
  Concerts: undefined;
  Settings: undefined;
};

export type RootStackParameters = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParameters> | undefined;

  EventDetail: { eventId: EventId };
  ArtistDetail: { artistId: ArtistId };
  VenueDetail: { venueId: VenueId };
  TourDetail: TourReference;

  EventEditor: EventEditorParameters | undefined;
  VenueSearch: undefined;
  /** A `venue` with an id is saved; one without returns to the event editor. */
  VenueEditor: { venue: VenueDraft };
  ArtistEditor: { artist: Artist };
  MergeRecord: { source: Artist | Venue };

  /** With `selectedIds`, the grid opens in selection mode. */
  PhotoGrid: { eventId: EventId; selectedIds?: PhotoId[] };
  PhotoViewer: { eventId: EventId; initialIndex: number };

  ArtistsAndVenues: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParameters> = NativeStackScreenProps<
  RootStackParameters,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParameters {}
  }
}
