import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRoster, RosterError } from '.';

function parseNames(text: string) {
  return parseRoster(text).students.map((student) => `${student.firstName}/${student.lastInitial}`);
}

function parseColumn(header: string, values: string[]) {
  return parseRoster([`Prénom;${header}`, ...values.map((value) => `Lina;${value}`)].join('\n'));
}

function createClassText(studentCount: number) {
  return `Nom;Prénom\n${'Roche;Lina\n'.repeat(studentCount)}`;
}

describe('a pasted list', () => {
  it.each([
    ['Lina Roche', 'Lina/R'],
    ['ROCHE Lina', 'Lina/R'],
    ['Lina ROCHE', 'Lina/R'],
    ['Roche, Lina', 'Lina/R'],
    ['Roche Lina', 'Lina/R'],
    ['Lina R.', 'Lina/R'],
    ['lina roche', 'Lina/R'],
    ['Lina', 'Lina/'],
    ['12) Lina Roche', 'Lina/R'],
    ['• Lina Roche (5e B)', 'Lina/R'],
    ['Lina Roche <lina@example.org>', 'Lina/R'],
    ['ÉMERY JEAN-LUC', 'Jean-Luc/É'],
    ['LE GALL MORIN Anne Laure', 'Anne Laure/L'],
    ['de la TOUR Anne', 'Anne/D'],
    ['Anne de la Tour', 'Anne/D'],
    ['Anne Laure Morin', 'Anne Laure/M'],
    ['McBRIDE Ian', 'Ian/M'],
    ['Ben Carter', 'Ben/C'],
    ['Ben Salah Inès', 'Inès/B'],
    ['Lina Page', 'Lina/P'],
  ])('reads %j as %s', (text, expectedName) => {
    expect(parseNames(text)).toEqual([expectedName]);
  });

  it('reads each marked name in its own order', () => {
    expect(parseNames('Tess Ward\nVIDAL Timo\nNoor K.')).toEqual(['Tess/W', 'Timo/V', 'Noor/K']);
  });

  it('applies the order of the known first names to the others', () => {
    expect(parseNames('Roche Lina\nVidal Timo')).toEqual(['Lina/R', 'Timo/V']);
  });

  it('reads names typed on one line', () => {
    expect(parseNames('Lina, Timo, Noor K.')).toEqual(['Lina/', 'Timo/', 'Noor/K']);
  });

  it('reports titles and footers as skipped lines', () => {
    const roster = parseRoster('Liste 4e A\nLina Roche\n\nTotal : 1\nPage 1');
    expect(roster.skippedLines).toEqual(
      [1, 4, 5].map((lineNumber) => ({ lineNumber, cause: 'notAName' })),
    );
  });
});

describe('a table', () => {
  it.each([
    'Nom;Prénom\nRoche;Lina',
    'PRENOM,NOM DE FAMILLE\r\nLina,Roche',
    "Prénom de l'élève|Nom de l’élève\rLina|Roche",
    '\uFEFF"Surname"\t"Forename"\nRoche\tLina',
    'first_name, last_name\n"Lina", "Roche"',
    'Name;Surname\nLina;Roche',
    'Student Name\nRoche, Lina',
    'sep=;\nNom;Prénom\nRoche;Lina',
    'Nom     Prénom\nRoche   Lina',
    'Élèves\nCollège du Parc, 2026\n\nN°;Nom;Prénom\n1;Roche;Lina\nTotal;1',
    'Nom du responsable;Nom;Prénom\nVidal;Roche;Lina',
    "Nom;Nom d'usage;Prénom\nVidal;Roche;Lina",
    'Joueur;Sexe;Né le\nRoche Lina;F;01/02/2014',
    'Roche;Lina',
    'Lina\tRoche',
    'Élèves\n1;ROCHE;Lina',
  ])('finds the student of %j', (text) => {
    expect(parseNames(text)).toEqual(['Lina/R']);
  });

  it('takes the name order from the header', () => {
    expect(parseNames('NOM Prénom\nVidal Timo')).toEqual(['Timo/V']);
  });

  it('infers the columns when there is no header', () => {
    expect(parseRoster('80412\tVIDAL\tTimo\tG\t03/04/2013\t4e A').students).toEqual([
      {
        firstName: 'Timo',
        lastInitial: 'V',
        sex: 'M',
        birthYear: 2013,
        classLabel: '4e A',
        lineNumber: 1,
      },
    ]);
  });

  it('keeps no last name in the result', () => {
    expect(JSON.stringify(parseRoster('Nom;Prénom\nRoche;Lina\nVidal;'))).not.toMatch(
      /Roche|Vidal/,
    );
  });

  it.each([
    ['teacher,Tess,Ward', 'notAStudent'],
    ['student,,Ward', 'missingFirstName'],
    [`student,${'a'.repeat(41)},Ward`, 'nameTooLong'],
  ])('skips %j as %s', (line, cause) => {
    const roster = parseRoster(`role,givenName,familyName\nstudent,Lina,Roche\n${line}`);
    expect(roster.skippedLines).toEqual([{ lineNumber: 3, cause }]);
  });

  it('reads the class from its column', () => {
    const { students } = parseColumn('Classe', ['4e A', '4e B']);
    expect(students.map((student) => student.classLabel)).toEqual(['4e A', '4e B']);
  });

  it('reads the class from the title of each block', () => {
    const { students } = parseRoster(
      'Classe : 4e A\nNom;Prénom\nRoche;Lina\n\nClasse : 4e B\nNom;Prénom\nVidal;Timo',
    );
    expect(students.map((student) => student.classLabel)).toEqual(['4e A', '4e B']);
  });
});

describe('sex and birth year', () => {
  it.each([
    [
      ['F', 'G', 'Garçon', 'féminin', '1', '2', 'X', ''],
      ['F', 'M', 'M', 'F', 'M', 'F', 'other', null],
    ],
    [
      ['B', 'G', 'Male', 'girl'],
      ['M', 'F', 'M', 'F'],
    ],
  ])('reads the column %j', (values, expectedSexes) => {
    expect(parseColumn('Sexe', values).students.map((student) => student.sex)).toEqual(
      expectedSexes,
    );
  });

  it.each([
    '2013',
    '03/04/2013',
    '4/23/13',
    '2013-04-03T00:00:00',
    '3 avril 2013',
    '3-Apr-13',
    '20130403',
    '03042013',
    '41367',
  ])('reads the year of %s', (value) => {
    expect(parseColumn('D.O.B.', [value]).students[0]?.birthYear).toBe(2013);
  });

  it('reports a value that it cannot read', () => {
    expect(parseColumn('Né(e) le', ['hier']).invalidValues).toEqual([
      { lineNumber: 2, field: 'birthDate', value: 'hier' },
    ]);
  });
});

describe('limits and errors', () => {
  it('accepts 2,000 students', () => {
    expect(parseRoster(createClassText(2000)).students).toHaveLength(2000);
  });

  it.each([
    [{ code: 'tooManyStudents', maxStudentCount: 2000 }, createClassText(2001)],
    [{ code: 'fileTooLarge', maxMegabytes: 2 }, 'a'.repeat(2 * 1024 * 1024 + 1)],
    [{ code: 'tableTooLarge' }, `${'\n'.repeat(10_000)}Lina Roche`],
    [{ code: 'unclosedQuote', lineNumber: 2 }, 'Nom;Prénom\n"Roche;Lina\nVidal;Timo'],
    [{ code: 'invalidCharacters', lineNumber: 2 }, 'Lina Roche\nL\ufffda Vidal'],
    [{ code: 'noNamesFound' }, ''],
    [{ code: 'noNamesFound' }, 'Nom;Prénom'],
    [{ code: 'noNamesFound' }, 'Sexe;Né le;Régime\nF;01/02/2014;Externe'],
  ])('throws %j', (details, text) => {
    expect(() => parseRoster(text)).toThrow(expect.objectContaining({ details }));
  });

  it('gives storable names or a RosterError for any text', () => {
    const token = fc.constantFrom(
      'Nom',
      'Lina',
      'ROCHE',
      'de',
      'ß',
      'F',
      '1',
      '.',
      ' ',
      ';',
      ',',
      '\n',
      '"',
      '-',
    );
    const property = fc.property(fc.string({ unit: token, maxLength: 30 }), (text) => {
      try {
        return parseRoster(text).students.every(
          ({ firstName, lastInitial }) => firstName !== '' && lastInitial.length <= 1,
        );
      } catch (error) {
        return error instanceof RosterError;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
