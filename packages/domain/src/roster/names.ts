import { isCommonFirstName } from './commonFirstNames';
import { foldText } from './text';
import type { RosterMapping, RosterName, RosterNameOrder } from './types';

export interface NameParts {
  firstName: string;
  lastName: string;
}

const LIST_MARKER = /^(?:[#(]?\d{1,8}(?:\s*[.)°:/–-]+\s*|\s+)|[-–—•·*◦▪●☐>]+\s*)/;
const PARTICLE =
  /^(al|ben|bin|da|das|de|del|della|den|der|des|di|do|dos|du|el|la|le|mac|mc|saint|st|ten|ter|van|von)$/i;
const INITIAL = /^\p{L}\.?$/u;
const NAME_START = /^['’ʻ]?\p{L}/u;
/** Words of title and footer rows, after `foldText`. */
const HEADING_WORD =
  /\b(listes?|roster|classe|effectifs?|total|eleves|students|pupils|garcons|filles|boys|girls|professeur|enseignante?|teacher|college|lycee|ecole|school|academy|scolaire|trimestre|moyenne|average|imprimee?|editee?|edition|exporte?|exported|printed|generated|genere|report|confidential|confidentiel)\b|^(class|list|groupe?|page \d|year \d|grade \d|period \d)\b/;

/** Tells a name from a title, a total, an address or a number. */
export function isPersonName(text: string): boolean {
  return NAME_START.test(text) && !/[:@=]/.test(text) && !HEADING_WORD.test(foldText(text));
}

/** Removes the number or bullet of a list item. */
export function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER, '');
}

/** Splits "1. Léa Martin (5e B)" into the name and the details that follow it. */
export function splitListItem(text: string): { name: string; details: string } {
  const item = removeListMarker(text);
  const detailsIndex = item.search(/ (?:[(<\d]|[-–—] |\S+@)/);
  const name = detailsIndex < 0 ? item : item.slice(0, detailsIndex);
  return { name: name.replace(/[,;]$/, ''), details: item.slice(name.length).trim() };
}

/** Also accepts "McDONALD" and "d'ARC". */
function isUpperCaseWord(word: string): boolean {
  return /\p{Lu}{2}$/u.test(word);
}

function createNameParts(words: string[], splitIndex: number, order: RosterNameOrder): NameParts {
  const head = words.slice(0, splitIndex).join(' ');
  const tail = words.slice(splitIndex).join(' ');
  return order === 'firstLast'
    ? { firstName: head, lastName: tail }
    : { firstName: tail, lastName: head };
}

/** Splits a name whose comma, upper-case words or initial mark the last name. */
function splitMarkedName(name: string): NameParts | null {
  const [lastName = '', firstName] = name.split(/ ?, ?/);
  if (firstName) return { firstName, lastName };

  const words = name.split(' ');
  const isFirstNameWord = (word: string): boolean => !isUpperCaseWord(word) && !INITIAL.test(word);
  const upperCaseIndex = words.findIndex(isUpperCaseWord);
  if (upperCaseIndex >= 0 && words.some(isFirstNameWord)) {
    const firstNameIndex = words.findLastIndex(isUpperCaseWord) + 1;
    if (!words.slice(firstNameIndex).some(isFirstNameWord)) {
      return createNameParts(words, findLastNameIndex(words, upperCaseIndex), 'firstLast');
    }
    // A trailing letter is a sex or a middle initial.
    const endIndex = words.findLastIndex(isFirstNameWord) + 1;
    return createNameParts(words.slice(0, endIndex), firstNameIndex, 'lastFirst');
  }
  if (words.length === 2 && INITIAL.test(words[1] ?? ''))
    return createNameParts(words, 1, 'firstLast');
  if (words.length === 2 && INITIAL.test(words[0] ?? ''))
    return createNameParts(words, 1, 'lastFirst');
  return null;
}

/** The last name starts at the first particle ("Mia van Dijk"), at `defaultIndex` at the latest. */
function findLastNameIndex(words: string[], defaultIndex: number): number {
  const particleIndex = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  return particleIndex < 0 ? defaultIndex : Math.min(particleIndex, defaultIndex);
}

/** Keeps a second word in the first name only if it is a common one, so that no last name is stored. */
function splitUnmarkedName(
  name: string,
  { nameOrder, hasSingleLastNames }: RosterMapping,
): NameParts {
  const words = name.split(' ');
  const lastIndex = words.length - 1;
  if (lastIndex === 0) return { firstName: name, lastName: '' };
  const isFirstNameWord = (word: string): boolean => hasSingleLastNames || isCommonFirstName(word);
  const findSplitIndex = (minimumIndex: number, isMatch: (word: string) => boolean): number => {
    const index = words.findIndex((word, wordIndex) => wordIndex >= minimumIndex && isMatch(word));
    return index < 0 ? lastIndex : index;
  };
  if (nameOrder === 'firstLast') {
    const lastNameIndex = findSplitIndex(1, (word) => !isFirstNameWord(word));
    return createNameParts(words, findLastNameIndex(words, lastNameIndex), nameOrder);
  }
  // The last name includes its particles and at least one more word.
  const minimumIndex = Math.max(1, words.findIndex((word) => !PARTICLE.test(word)) + 1);
  return createNameParts(words, findSplitIndex(minimumIndex, isFirstNameWord), nameOrder);
}

export function splitFullName(name: string, mapping: RosterMapping): NameParts {
  const parts = splitMarkedName(name);
  if (parts) {
    return mapping.isMarkInverted
      ? { firstName: parts.lastName, lastName: parts.firstName }
      : parts;
  }
  return splitUnmarkedName(name, mapping);
}

/** Tells whether `name` has three words or more besides particles, and no mark of its last name. */
export function isAmbiguousName(name: string): boolean {
  return isUnmarkedName(name) && name.split(' ').filter((word) => !PARTICLE.test(word)).length > 2;
}

/** Tells whether the split of `name` depends on the mapping's `nameOrder`. */
export function isUnmarkedName(name: string): boolean {
  return name.includes(' ') && splitMarkedName(name) === null;
}

/** Returns every reading of the words of `name` as a first name and an initial, in both orders. */
export function listNameReadings(name: string): RosterName[] {
  const words = name.split(/[ ,]+/).filter(Boolean);
  const readings = (['firstLast', 'lastFirst'] as const)
    .flatMap((order) => words.slice(1).map((_, index) => createNameParts(words, index + 1, order)))
    .filter(({ firstName }) => !INITIAL.test(firstName));
  return readings.map(({ firstName, lastName }) => ({
    firstName: capitalizeFirstName(firstName),
    lastInitial: getInitial(lastName),
  }));
}

/** Returns a positive score if `name` looks like a first name, a negative one for a last name. */
export function scoreFirstName(name: string): number {
  if (INITIAL.test(name)) return -2;
  return Number(isCommonFirstName(name)) - (isUpperCaseWord(name) ? 2 : 0);
}

export function getInitial(lastName: string): string {
  const letter = /\p{L}/u.exec(lastName)?.[0] ?? '';
  // "ß" has two letters in upper case.
  return [...letter.toUpperCase()][0] ?? '';
}

/** Capitalizes "JEAN-BAPTISTE" and "léa". Mixed case and initials such as "TJ" are kept. */
export function capitalizeFirstName(firstName: string): string {
  const lowerCaseName = firstName.toLowerCase();
  const isUpperCase = firstName === firstName.toUpperCase() && firstName.length > 2;
  if (!isUpperCase && firstName !== lowerCaseName) return firstName;
  return lowerCaseName.replace(/(?:^|[ -])\p{L}/gu, (start) => start.toUpperCase());
}
