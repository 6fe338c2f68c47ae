import type { CodeRequest } from '@concert-history/protocol/account';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TourReference } from '../../domain/events/eventRelations';
import type { Viewport } from '../../domain/map/projection';
import type {
  Artist,
  ArtistId,
  EventDraft,
  EventId,
  LocationPrecision,
  PhotoId,
  Venue,
  VenueDraft,
  VenueId,
} from '../../domain/records';
import type { RankingType } from '../../domain/statistics/rankings';
import type { StatisticsFilter } from '../../domain/statistics/statisticsFilter';
import type { Coordinates } from '../../domain/venues/coordinates';

interface EventEditorParameters {
  /** The initial values. With an id, the editor changes that event. */
  draft?: Partial<EventDraft>;
  /** Shown above the form. */
  notice?: { title: string; message: string };
  /** Returns to the calling screen after saving, instead of opening the event. */
  isDetailSkipped?: boolean;
  /** The result of the venue screens. */
  selectedVenue?: VenueDraft;
}

export type TabParameters = {
  Concerts: undefined;
  Map: undefined;
  Statistics: undefined;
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
  VenueEditor: { venue: VenueDraft; selection?: { position: Coordinates; precision: LocationPrecision } };
  /** Returns its result to the venue editor as `selection`. */
  PositionPicker: { venue: VenueDraft; initialViewport: Viewport };
  ArtistEditor: { artist: Artist };
  MergeRecord: { source: Artist | Venue };

  /** With `selectedIds`, the grid opens in selection mode. */
  PhotoGrid: { eventId: EventId; selectedIds?: PhotoId[] };
  PhotoViewer: { eventId: EventId; initialIndex: number };

  /** The venues of a cluster that cannot split, or those without a position. */
  VenueList: { venueIds: VenueId[] | 'unlocated' };
  FlyOver: { venue: Venue & Coordinates };
  AugmentedReality: undefined;
  NearbyVenues: { position: Coordinates };

  Ranking: { type: RankingType; filter: StatisticsFilter };
  EventSelection: { title: string; eventIds: EventId[] };
  YearInReview: StatisticsFilter & { year: number };

  SignIn: undefined;
  NewCredentials: CodeRequest;

  Import: undefined;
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
