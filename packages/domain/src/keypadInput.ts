export type KeypadMode = 'integer' | 'decimal' | 'time';

// Each pattern accepts every prefix of a valid input, so that a key that fits no input is ignored.
const PARTIAL_INPUT_PATTERNS: Record<KeypadMode, RegExp> = {
  integer: /^\d{0,5}$/,
  decimal: /^\d{0,5}(\.\d{0,2})?$/,
  time: /^(\d{0,4}|\d{1,3}:\d{0,2})(\.\d{0,2})?$/,
};

/** Applies one key (a digit, ".", ":" or "backspace") to `text`. */
export function applyKeypadKey(text: string, key: string, mode: KeypadMode): string {
  if (key === 'backspace') return text.slice(0, -1);
  const nextText = text === '' && (key === '.' || key === ':') ? `0${key}` : text + key;
  return PARTIAL_INPUT_PATTERNS[mode].test(nextText) ? nextText : text;
}

/**
 * Parses "12.4" as a number and "1:05.3" as seconds. Returns null when `text` is empty or its
 * seconds are not two digits from 00 to 59, since "1:5" may mean 1:05 or 1:50.
 */
export function parseKeypadInput(text: string): number | null {
  const match = /^(?:(\d+):([0-5]\d(?:\.\d*)?)|(\d+(?:\.\d*)?))$/.exec(text);
  if (!match) return null;
  const [, minutes, seconds, plainNumber] = match;
  const value = plainNumber ? Number(plainNumber) : Number(minutes) * 60 + Number(seconds);
  return Math.round(value * 100) / 100;
}
