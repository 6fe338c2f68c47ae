import type { ArtistSeparator } from '../importOptions';
import { isPlaceholder } from '../table/cells';
import type { TableRow } from '../table/importTable';
import type { RowContext } from './rowContext';

const SLASH_PATTERN = /\s\/\s/;
const SEPARATOR_PATTERNS: Record<ArtistSeparator, RegExp | null> = {
  automatic: SLASH_PATTERN,
  slash: SLASH_PATTERN,
  comma: /,/,
  semicolon: /;/,
  plus: /\s\+\s/,
  ampersand: /\s&\s/,
  pipe: /\|/,
  none: null,
};
/** A comma before three digits is part of a number, as in "10,000 Maniacs". */
const LIST_PATTERN = /\s\/\s|,(?!\d{3}\b)(?: and )?|[;\n]/;
const NO_SUPPORT_PATTERN = /^(none|no support|no opener|unknown|\?+|tb[acd]|keine?|aucune?|ninguno)$/i;

function splitCells(cells: readonly string[], pattern: RegExp | null): string[] {
  return cells.flatMap((cell) => (pattern ? cell.split(pattern) : cell)).map((name) => name.trim());
}

/** Returns the names in billing order, possibly with repetitions and blanks. */
export function readArtistNames(row: TableRow, context: RowContext): string[] {
  const { options, isOwnExport, defaultArtistNames, listCells } = context;
  const pattern = SEPARATOR_PATTERNS[options.artistSeparator];
  const listPattern = options.artistSeparator === 'automatic' ? LIST_PATTERN : pattern;
  const listedNames = splitCells([...listCells(row, 'lineup'), ...listCells(row, 'support')], listPattern);

  const names = [
    ...splitCells(listCells(row, 'artist'), pattern),
    ...listedNames.filter((name) => !NO_SUPPORT_PATTERN.test(name)),
  ];
  return [...defaultArtistNames, ...names.filter((name) => isOwnExport || !isPlaceholder(name))];
}
