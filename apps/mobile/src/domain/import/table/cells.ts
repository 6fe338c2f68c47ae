import { decode } from 'html-entities';
import { unescapeFormula } from '../../csv/formulaEscaping';

/** Control characters other than whitespace, soft hyphens, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const PLACEHOLDER_PATTERN = /^(NA|#?[Nn]\/[Aa]|NULL|null|NaN|[-–—]+|\?)$/;
const DITTO_MARKS = new Set(['"', '“', '”', '〃', "''"]);

export function cleanCell(cell: string, isOwnExport: boolean): string {
  if (isOwnExport) return unescapeFormula(cell.trim());

  // The strict scope requires the semicolon, which leaves "R&B" and URL parameters alone.
  const text = cell.includes('&') ? decode(cell, { level: 'html5', scope: 'strict' }) : cell;
  return unescapeFormula(
    text.replace(INVISIBLE_CHARACTERS, '').replaceAll('\u00a0', ' ').normalize('NFC').trim(),
  );
}

/** True for text that stands for an empty cell. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Replaces each ditto mark with the cell above it. */
export function expandDittoMarks(cells: readonly string[], previousCells: readonly string[]): string[] {
  return cells.map((cell, index) => (DITTO_MARKS.has(cell) ? (previousCells[index] ?? '') : cell));
}
