import type { ReactNode } from 'react';
import type { RoleFilter } from '../../domain/events/eventFilter';
import { ChipGroup } from '../controls/ChipGroup';

export const ROLE_OPTIONS = [
  { value: 'attended', label: 'Attended' },
  { value: 'played', label: 'Played' },
] as const;

const FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...ROLE_OPTIONS] as const;

export function RoleFilterChips(props: {
  value: RoleFilter;
  onChange: (value: RoleFilter) => void;
}): ReactNode {
  return <ChipGroup label="Your role" options={FILTER_OPTIONS} {...props} />;
}
