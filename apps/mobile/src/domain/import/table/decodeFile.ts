import { createRefusal, MAX_FILE_BYTE_COUNT, type Refusal } from './importTable';

/** ZIP (xlsx, ods, Numbers) and OLE (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** PDF, RTF, iCalendar, XML, HTML and JSON. */
const OTHER_FORMAT_PATTERN =
  /^\s*(%PDF-|\{\\rtf|BEGIN:VCALENDAR|<(\?xml|!doctype|html|table)|(\[\s*)?\{\s*")/i;
/** ASCII text in UTF-16 without a byte order mark is also valid UTF-8. */
const UTF_16_PATTERN = /^[^\0]?\0[^\0]\0/;

export function decodeFile(bytes: Uint8Array): { status: 'decoded'; text: string } | Refusal {
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    return createRefusal('workbook');
  }
  if (bytes.length > MAX_FILE_BYTE_COUNT) return createRefusal('tooLarge');

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createRefusal('encoding');
  }
  if (UTF_16_PATTERN.test(text)) return createRefusal('encoding');
  return OTHER_FORMAT_PATTERN.test(text) ? createRefusal('otherFormat') : { status: 'decoded', text };
}
