import type { Validation } from './model';

const MAX_NAME_LENGTH = 40;

/** Code points that render as part of the preceding character. Hermes has no `Intl.Segmenter`. */
const JOINED_CODE_POINTS =
  /\u200d\p{Extended_Pictographic}?|[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/gu;
const FLAG_PAIR = /[\u{1f1e6}-\u{1f1ff}]{2}/gu;
/** Bounds input that consists mostly of joined code points. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function countCharacters(text: string): number {
  return [...text.replace(JOINED_CODE_POINTS, '').replace(FLAG_PAIR, '_')].length;
}

/** Validates a profile name or a reminder label, and returns it trimmed and on one line. */
export function validateName(text: string): Validation<string> {
  const name = text
    .trim()
    .replace(/[\t\r\n]+/g, ' ')
    .replaceAll('\0', '');
  const isTooLong =
    name.length > MAX_NAME_LENGTH * MAX_CODE_UNITS_PER_CHARACTER ||
    countCharacters(name) > MAX_NAME_LENGTH;
  return isTooLong
    ? { isValid: false, message: `Use ${MAX_NAME_LENGTH} characters or fewer` }
    : { isValid: true, value: name };
}

/** "day" or "days". */
export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(noun, count)}`;
}
