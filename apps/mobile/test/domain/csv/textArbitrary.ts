import fc from 'fast-check';

const SIGNIFICANT_FRAGMENTS = [
  ...`,;|\t\n\r"'=+-@/ ?é\0\ufeff`,
  '""',
  'NA',
  'N/A',
  '&amp;',
  'The ',
  '2019',
  '4',
  'Leeds',
  ', OR',
  '🎸',
];

/** Text that is dense in what CSV, spreadsheets and the importer give a meaning to. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...SIGNIFICANT_FRAGMENTS), weight: 4 },
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  maxLength: 5,
});
