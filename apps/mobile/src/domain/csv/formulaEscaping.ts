/**
 * Matches text that gets an apostrophe as a prefix: text that a spreadsheet would run as a formula, and
 * such text after apostrophes of its own, which keeps the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
