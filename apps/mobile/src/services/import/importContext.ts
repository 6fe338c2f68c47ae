import type { PlaceSearch } from '../../ports/places/placeSearch';
import type { ServiceContext } from '../serviceContext';

export interface PlanContext extends Pick<ServiceContext, 'database' | 'clock'> {
  placeSearch: PlaceSearch;
}
