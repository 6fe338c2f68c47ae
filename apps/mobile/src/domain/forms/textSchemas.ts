import { MAX_NAME_LENGTH } from '@concert-history/protocol/limits';
import { string, type StringSchema } from 'yup';
import { normalizeLine } from '../text';

/** Checks the length of the stored form of the text, which `normalizeText` returns. */
export function createTextSchema(maxLength: number, normalizeText = normalizeLine): StringSchema<string> {
  const message = `Use at most ${maxLength.toLocaleString('en')} characters.`;
  return string()
    .defined()
    .test('length', message, (text) => normalizeText(text).length <= maxLength);
}

export function createNameSchema(missingMessage: string): StringSchema<string> {
  return createTextSchema(MAX_NAME_LENGTH).test(
    'present',
    missingMessage,
    (name) => normalizeLine(name) !== '',
  );
}
