import { SAMPLE_ROW_COUNT } from './limits';
import { foldText } from './text';
import type { RosterField, RosterNameOrder } from './types';

/** `name` ("Nom", "Name") is a first, last or full name, depending on the other columns. */
type HeaderKind = RosterField | 'name';

const FILLER_WORDS =
  /\b(students?|pupils?|learners?|child|eleves?|enfant|etudiante?s?|legal|of|the|and|et|de|des|du|la|[dels]|1)\b/g;
const PARENTHESES = /\([^)]*\)/g;

/** Each pattern is matched against a header without accents, filler words or spaces. */
const HEADER_PATTERNS: [HeaderKind, RegExp][] = [
  ['name', /^(noms?|names?)$/],
  ['firstName', /^(prenoms?|premierprenom|first|(first|given|fore|christian|f)names?)$/],
  ['lastName', /^(nom(famille|naissance|patronymique)|last|(last|family|sur|l)names?)$/],
  ['lastName', /^(last(name)?initial|initiale?(nom)?)$/],
  ['preferredFirstName', /^(prenom(usage|usuel)|preferred(first|fore)name)$/],
  ['preferredLastName', /^(nom(usage|usuel)|preferred(last|sur)name)$/],
  ['fullName', /^(noms?prenoms?|prenoms?noms?|nomcomplet|identite|(full|display)name)$/],
  ['fullName', /^(name)?((last|sur)(name)?(first|fore)|(first|fore)(name)?(last|sur))(name)?$/],
  ['sex', /^(sexe?|genre|gender|civilite|mf|fm|fg|gf|hf|fillegarcon|garconfille|boygirl)$/],
  ['birthDate', /^((date|annee)?naiss(ance)?|nee?(le|en)|ddn|dob|yob|born)$/],
  ['birthDate', /^((date|year)birth|birth(date|day|year)?)$/],
  ['classLabel', /^((libelle|nom|code)?classe(rattachement)?|class(name)?|division|div)$/],
  ['classLabel', /^(homeroom|form|reg(group)?|tutorgroup)$/],
  ['role', /^(role|profil|usertype)$/],
];
/** Headers that give the class only if no column matches `classLabel` above. */
const GROUP_HEADER = /^(groupe?|section|period)$/;
const STUDENT_HEADER = /^(student|pupil|learner|child|eleve|enfant|etudiante?)s?$/;

function getHeaderKey(header: string): string {
  const words = header.replace(PARENTHESES, ' ').replace(/([a-z])([A-Z])/g, '$1 $2');
  // A one-letter word is a filler in "Né(e) le" or "d'usage", but not in "D.O.B." or "F/G".
  const folded = foldText(words);
  const isAbbreviation = /^\w( \w)+$/.test(folded);
  return (isAbbreviation ? folded : folded.replace(FILLER_WORDS, '')).replace(/ /g, '');
}

function classifyHeader(header: string): HeaderKind | null {
  const key = getHeaderKey(header);
  if (key === '') return STUDENT_HEADER.test(foldText(header)) ? 'fullName' : null;
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

function resolveNameKind(kinds: (HeaderKind | null)[]): RosterField | null {
  if (kinds.includes('firstName')) return kinds.includes('lastName') ? null : 'lastName';
  return kinds.includes('lastName') ? 'firstName' : 'fullName';
}

/** Returns the field that each cell of `row` names. A field goes to its first column only. */
function readHeaderFields(row: string[]): (RosterField | null)[] {
  const kinds = row.map(classifyHeader);
  if (!kinds.includes('classLabel')) {
    const groupIndex = row.findIndex((cell) => GROUP_HEADER.test(foldText(cell)));
    if (groupIndex >= 0) kinds[groupIndex] = 'classLabel';
  }
  const fields = kinds.map((kind) => (kind === 'name' ? resolveNameKind(kinds) : kind));
  const hasSeparateNames = fields.includes('firstName') && fields.includes('lastName');
  return fields.map((field, index) => {
    if (field === 'fullName' && hasSeparateNames) return null;
    return fields.indexOf(field) === index ? field : null;
  });
}

export function hasNameField(fields: (RosterField | null)[]): boolean {
  return fields.includes('fullName') || fields.includes('firstName');
}

export interface Header {
  rowIndex: number;
  fields: (RosterField | null)[];
  fieldCount: number;
}

/** Returns the leading row that best describes the columns: a name field, or two other fields. */
export function findHeader(rows: string[][]): Header | null {
  let header: Header | null = null;
  for (const [rowIndex, row] of rows.slice(0, SAMPLE_ROW_COUNT).entries()) {
    const fields = readHeaderFields(row);
    const fieldCount = fields.filter(Boolean).length;
    const hasName = hasNameField(fields);
    if (hasName && fieldCount > 1) return { rowIndex, fields, fieldCount };
    const isFirstWithName = hasName && !(header && hasNameField(header.fields));
    if (isFirstWithName || fieldCount > (header?.fieldCount ?? 1)) {
      header = { rowIndex, fields, fieldCount };
    }
  }
  return header;
}

/** Returns the order that a full-name header such as "Nom Prénom" states, if it states one. */
export function readHeaderNameOrder(header: string): RosterNameOrder | null {
  const key = foldText(header).replace(/ /g, '');
  if (/(last|sur).*(first|fore)|nom.*prenom/.test(key)) return 'lastFirst';
  return /(first|fore).*(last|sur)|prenom.*nom/.test(key) ? 'firstLast' : null;
}
