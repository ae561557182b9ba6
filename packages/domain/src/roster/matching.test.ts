import { describe, expect, it } from 'vitest';
import { findNamesakeIndexes, findNewStudents, matchEarlierStudents } from '.';

const emma = { firstName: 'Emma', lastInitial: 'L' };
const timo = { firstName: 'Timo', lastInitial: 'V' };
const olderEmma = { ...emma, birthYear: 2013 };
const youngerEmma = { ...emma, birthYear: 2014 };

describe('findNamesakeIndexes', () => {
  it('ignores case and accents', () => {
    expect(findNamesakeIndexes([emma, timo, { firstName: 'ÉMMA', lastInitial: 'l' }])).toEqual([
      0, 2,
    ]);
  });

  it('compares with the existing students', () => {
    expect(findNamesakeIndexes([timo, emma], [emma])).toEqual([1]);
  });

  it('distinguishes initials', () => {
    expect(findNamesakeIndexes([emma, { ...emma, lastInitial: 'M' }])).toEqual([]);
  });
});

describe('findNewStudents', () => {
  it('omits the students of the class', () => {
    expect(findNewStudents([emma, timo], [emma])).toEqual([timo]);
  });

  it('counts two namesakes twice', () => {
    expect(findNewStudents([emma, emma], [emma])).toEqual([emma]);
  });

  it('tells namesakes apart by birth year', () => {
    expect(findNewStudents([olderEmma, youngerEmma], [youngerEmma])).toEqual([olderEmma]);
  });

  it('adds no duplicate of a student whose birth year was corrected', () => {
    expect(findNewStudents([olderEmma], [youngerEmma])).toEqual([]);
  });
});

describe('matchEarlierStudents', () => {
  it('lists every candidate of each student', () => {
    expect(matchEarlierStudents([emma, timo], [olderEmma, youngerEmma])).toEqual([
      [olderEmma, youngerEmma],
      [],
    ]);
  });

  it('excludes a namesake with another birth year', () => {
    expect(matchEarlierStudents([olderEmma], [youngerEmma])).toEqual([[]]);
  });
});
