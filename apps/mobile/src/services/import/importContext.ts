import type { ServiceContext } from '../serviceContext';

export type PlanContext = Pick<ServiceContext, 'database' | 'clock' | 'placeSearch'>;
