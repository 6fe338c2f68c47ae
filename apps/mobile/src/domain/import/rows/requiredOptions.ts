import { hasArtistColumn, type ImportOptions } from '../importOptions';
import type { ImportPlan, RequiredOption } from '../importPlan';

/** Returns what the user must answer before any row can be read. */
export function listRequiredOptions(
  { columnMapping, artistName }: ImportOptions,
  { dateOrder, availableDateOrders }: Pick<ImportPlan, 'dateOrder' | 'availableDateOrders'>,
): RequiredOption[] {
  const lacksDate = !columnMapping.includes('date') && !columnMapping.includes('year');
  const lacksArtist = !hasArtistColumn(columnMapping) && artistName.trim() === '';
  // With neither artists nor venues recognised, the artists are more likely unmapped than absent.
  const isUnrecognized = lacksArtist && !columnMapping.includes('venue') && columnMapping.includes(null);

  const requiredOptions: RequiredOption[] = [];
  if (lacksDate || isUnrecognized) requiredOptions.push('columns');
  else if (lacksArtist) requiredOptions.push('artist');
  if (dateOrder === null && availableDateOrders.length > 0) requiredOptions.push('dateOrder');
  return requiredOptions;
}
