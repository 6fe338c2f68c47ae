export const ROLE_OPTIONS = [
  { value: 'attended', label: 'Attended' },
  { value: 'played', label: 'Played' },
] as const;

export const ROLE_FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...ROLE_OPTIONS] as const;
