import { isCommonFirstName } from './commonFirstNames';
import { findHeader, hasNameField, readHeaderNameOrder } from './headers';
import { SAMPLE_ROW_COUNT } from './limits';
import { isPersonName, scoreFirstName, splitListItem } from './names';
import { countFilledCells } from './text';
import type { RosterField, RosterGrid, RosterMapping, RosterNameOrder } from './types';
import { parseBirthYear, parseSex } from './values';

const CLASS_LABEL =
  /^(\d{1,2} ?(e|[eè]me|°|nde|[eè]re)? ?[a-z]\d?|\d(e|[eè]me|°) ?\d|C[PEM]\d?( ?\w)?)$/i;

const SWAPPED_FIELDS: Partial<Record<RosterField, RosterField>> = {
  firstName: 'lastName',
  lastName: 'firstName',
  preferredFirstName: 'preferredLastName',
  preferredLastName: 'preferredFirstName',
};

function isNameField(field: RosterField | null): boolean {
  return field !== null && (field === 'fullName' || field in SWAPPED_FIELDS);
}

function getColumn(rows: string[][], columnIndex: number): string[] {
  return rows.map((row) => row[columnIndex] ?? '').filter(Boolean);
}

function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

function sumFirstNameScores(names: string[]): number {
  return names.reduce((total, name) => total + scoreFirstName(name), 0);
}

function isNameCell(cell: string): boolean {
  const { name } = splitListItem(cell);
  return isPersonName(name) && !/\d/.test(name);
}

/** Without a header, numbers are taken for identifiers rather than sex codes or serial dates. */
function classifyColumn(cells: string[]): RosterField | null {
  if (cells.length === 0) return null;
  if (cells.every((cell) => /^\D/.test(cell) && parseSex(cell) !== null)) return 'sex';
  if (
    isMajority(
      cells,
      (cell) => !/^\d{5,}$/.test(cell) && parseBirthYear(cell) !== null && !isNameCell(cell),
    )
  ) {
    return 'birthDate';
  }
  if (isMajority(cells, (cell) => CLASS_LABEL.test(cell))) return 'classLabel';
  return isMajority(cells, isNameCell) ? 'fullName' : null;
}

function inferFields(rows: string[][], columnCount: number): (RosterField | null)[] {
  // Title and footer rows fill one cell, and would distort the first column.
  const tableRows = rows.filter((row) => countFilledCells(row) > 1);
  const dataRows = tableRows.length >= rows.length / 2 ? tableRows : rows;
  const columns = Array.from({ length: columnCount }, (_, index) => getColumn(dataRows, index));
  const kinds = columns.map(classifyColumn);
  const fields = kinds.map((kind, index) => (kinds.indexOf(kind) === index ? kind : null));

  const leftIndex = kinds.indexOf('fullName');
  if (leftIndex < 0) {
    // In a short list, titles can outnumber names.
    const nameIndex = columns.findIndex((cells, index) => !kinds[index] && cells.some(isNameCell));
    if (nameIndex >= 0) fields[nameIndex] = 'fullName';
    return fields;
  }
  const rightIndex = kinds.indexOf('fullName', leftIndex + 1);
  const leftNames = (columns[leftIndex] ?? []).map((cell) => splitListItem(cell).name);
  const rightNames = columns[rightIndex];
  if (!rightNames) return fields;
  const rightScore = sumFirstNameScores(rightNames);
  if (rightScore <= 0 && isMajority(leftNames, (name) => name.includes(' '))) return fields;

  const isFirstNameLeft = sumFirstNameScores(leftNames) > rightScore;
  fields[leftIndex] = isFirstNameLeft ? 'firstName' : 'lastName';
  fields[rightIndex] = isFirstNameLeft ? 'lastName' : 'firstName';
  return fields;
}

/** Adds the inferred name columns to a header that names none, if they hold known first names. */
function completeHeaderFields(
  headerFields: (RosterField | null)[],
  inferredFields: (RosterField | null)[],
  rows: string[][],
): (RosterField | null)[] {
  const nameFields = inferredFields.map((field) => (isNameField(field) ? field : null));
  const canAddNames =
    !hasNameField(headerFields) &&
    nameFields.some(
      (field, index) =>
        field && getColumn(rows, index).join(' ').split(' ').some(isCommonFirstName),
    );
  return nameFields.map((field, index) => headerFields[index] ?? (canAddNames ? field : null));
}

/** Compares how much the first and the last words of the names look like first names. */
function inferNameOrder(cells: string[]): RosterNameOrder {
  let votes = 0;
  for (const cell of cells) {
    const words = splitListItem(cell).name.split(' ');
    votes += Math.sign(scoreFirstName(words[0] ?? '') - scoreFirstName(words.at(-1) ?? ''));
  }
  return votes < 0 ? 'lastFirst' : 'firstLast';
}

/** Reads the columns' fields from the header row or, if there is none, infers them from values. */
export function detectRosterMapping({ rows }: RosterGrid): RosterMapping {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const header = findHeader(rows);
  const headerRow = (header && rows[header.rowIndex]) ?? [];
  const sampleRows = rows
    .slice(header ? header.rowIndex + 1 : 0)
    .filter(countFilledCells)
    .slice(0, SAMPLE_ROW_COUNT);
  // A lone "Élèves" above several columns is a title.
  const isTitle =
    countFilledCells(headerRow) === 1 && isMajority(sampleRows, (row) => countFilledCells(row) > 1);
  const inferredFields = inferFields(sampleRows, columnCount);
  const fields =
    header && !isTitle
      ? completeHeaderFields(header.fields, inferredFields, sampleRows)
      : inferredFields;
  const fullNameIndex = fields.indexOf('fullName');
  return {
    headerRowIndex: header?.rowIndex ?? null,
    fields,
    nameOrder:
      readHeaderNameOrder(headerRow[fullNameIndex] ?? '') ??
      inferNameOrder(getColumn(sampleRows, fullNameIndex)),
  };
}

/**
 * Gives `field` to a column. The column that had `field` takes that column's previous field.
 * A new `fullName` column replaces all other name columns.
 */
export function assignRosterColumn(
  mapping: RosterMapping,
  columnIndex: number,
  field: RosterField | null,
): RosterMapping {
  const fields = mapping.fields.map((currentField) =>
    field === 'fullName' && isNameField(currentField) ? null : currentField,
  );
  if (field !== null && fields.includes(field)) {
    fields[fields.indexOf(field)] = fields[columnIndex] ?? null;
  }
  fields[columnIndex] = field;
  return { ...mapping, fields };
}

/** Exchanges first and last names: the two columns, or the order within a single column. */
export function swapRosterNames(mapping: RosterMapping): RosterMapping {
  return {
    ...mapping,
    fields: mapping.fields.map((field) => field && (SWAPPED_FIELDS[field] ?? field)),
    nameOrder: mapping.nameOrder === 'firstLast' ? 'lastFirst' : 'firstLast',
  };
}
