import { useFormContext } from 'react-hook-form';
import { formatDegrees, type VenueFormValues } from '../../domain/forms/venueForm';
import type { LocationPrecision } from '../../domain/records';
import type { Coordinates } from '../../domain/venues/coordinates';

export function useSetPosition(): (position: Coordinates | null, precision: LocationPrecision) => void {
  const { setValue, clearErrors } = useFormContext<VenueFormValues>();
  return (position, precision) => {
    setValue('lat', formatDegrees(position?.lat ?? null), { shouldDirty: true });
    setValue('lng', formatDegrees(position?.lng ?? null), { shouldDirty: true });
    setValue('isApproximate', precision === 'city');
    clearErrors(['lat', 'lng']);
  };
}
