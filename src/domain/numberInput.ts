/** Longer text is refused without being parsed. */
export const MAX_NUMBER_LENGTH = 24;

/** The code point of zero in each digit set that phone keypads produce, from Arabic to Khmer. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
/** Excludes superscripts, fractions and circled numbers: NFKC would rewrite "10³" as "103". */
const NORMALIZABLE_TEXT = /[^\p{No}]+/gu;
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const ARABIC_GROUP_SEPARATOR = /\u066c/g;

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*(?=$|(?!\1)[.,])/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites full-width forms, local digits and Arabic separators as ASCII, and trims the text. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(NORMALIZABLE_TEXT, (part) => part.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(ARABIC_GROUP_SEPARATOR, ' ')
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .trim();
}

/**
 * Parses a non-negative number as typed or pasted, or returns `null`. Both "." and "," mark a
 * fraction. Before exactly three digits, the one that is not `decimalSeparator` groups thousands.
 */
export function parseNumber(text: string, decimalSeparator: string): number | null {
  const ungrouped = normalizeNumberText(text).replace(GROUPED_INTEGER, (integer, separator) =>
    separator === normalizeNumberText(decimalSeparator) ? integer : integer.replace(/\D/g, ''),
  );
  return DECIMAL_NUMBER.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : null;
}
