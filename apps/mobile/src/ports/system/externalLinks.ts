import type { VenueFields } from '../../domain/records';

export interface ExternalLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens directions to `venue` in the platform's maps app. Rejects if no app handles the URL. */
  openRoute(venue: VenueFields): Promise<void>;
}
