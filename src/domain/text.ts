import type { Validation } from './model';

const MAX_NAME_LENGTH = 40;

/**
 * One visible character: a flag or any code point, followed by its combining marks, skin tones,
 * tags and joined emoji. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|.)(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[\u2190-\u2bff\u{1f000}-\u{1faff}]?)*/gu;
/** Includes the Unicode line and paragraph separators. */
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
/** Bounds input that consists mostly of combining code points. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** The first character in upper case, or "" for a blank name. */
export function getInitial(name: string): string {
  return (
    splitCharacters(name.trim().slice(0, MAX_CODE_UNITS_PER_CHARACTER))[0]?.toUpperCase() ?? ''
  );
}

/** Validates a profile name or a reminder label, and returns it trimmed and on one line. */
export function validateName(text: string): Validation<string> {
  const refusal = {
    isValid: false,
    message: `Use ${MAX_NAME_LENGTH} characters or fewer`,
  } as const;
  if (text.length > MAX_NAME_LENGTH * MAX_CODE_UNITS_PER_CHARACTER) return refusal;

  const name = text.replace(CONTROL_CHARACTERS, ' ').trim();
  const characters = splitCharacters(name);
  const isTooLong =
    characters.length > MAX_NAME_LENGTH ||
    characters.some((character) => character.length > MAX_CODE_UNITS_PER_CHARACTER);
  return isTooLong ? refusal : { isValid: true, value: name };
}

/** "day" or "days". */
export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(noun, count)}`;
}
