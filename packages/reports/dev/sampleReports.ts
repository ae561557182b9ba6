import type { Report, ReportBlock, ReportSection, ReportTable } from '../src';

export const LONG_NAME = 'Marie-Charlotte Éléonore Anne-Sophie Œ.';
export const MARKUP_NAME = '<b>Léo</b> & "Zoé" <script>';
export const STUDENT_NAMES = [
  LONG_NAME,
  MARKUP_NAME,
  ...Array.from({ length: 38 }, (_, index) => `Élève ${index + 3} M.`),
];

const SWIM_STEPS = [
  'Entrer dans l’eau en chute arrière',
  'Se déplacer sur 3,5 m en direction de l’obstacle',
  'Franchir l’obstacle en immersion complète sur 1,5 m',
  'Nager 20 m sur le ventre et, au signal, réaliser un surplace vertical pendant 15 secondes avant de reprendre le déplacement',
  'Faire demi-tour sans reprise d’appui et passer sur le dos',
  'Nager 20 m sur le dos',
  'Au signal, flotter sur le dos pendant 15 secondes, puis terminer les 20 m',
  'Se retourner sur le ventre et franchir à nouveau l’obstacle',
  'Nager sur le ventre jusqu’au point de départ',
  'S’ancrer de manière sécurisée sur un élément fixe et stable',
];
const ATTESTATIONS = [
  'A réalisé le parcours en continuité, sans lunettes ni reprise d’appui',
  'Sait identifier la personne à alerter en cas de problème',
  'Connaît les règles d’hygiène et de sécurité',
  'Sait identifier les environnements pour lesquels cette attestation est adaptée',
];

export function createReport(blocks: ReportBlock[], overrides: Partial<Report> = {}): Report {
  return {
    title: 'Bilan du trimestre',
    subtitle: '5e B · Demi-fond',
    language: 'fr',
    sections: [{ blocks }],
    ...overrides,
  };
}

export function createClassTable(resultColumnCount: number): ReportTable {
  const resultColumns = Array.from({ length: resultColumnCount }, (_, index) => ({
    label: `Essai ${index + 1}`,
    fractionDigits: 1,
  }));
  return {
    type: 'table',
    columns: [{ label: 'Rang' }, { label: 'Prénom' }, ...resultColumns],
    rows: STUDENT_NAMES.map((name, rowIndex) => [
      rowIndex + 1,
      name,
      ...resultColumns.map((_, columnIndex) => 100 + rowIndex + columnIndex / 10),
    ]),
  };
}

export function createCertificateSection(studentName: string): ReportSection {
  return {
    title: 'Attestation du savoir-nager en sécurité',
    subtitle: '6e A · 2026–27',
    layout: 'certificate',
    blocks: [
      {
        type: 'recipient',
        introduction: 'Décernée à',
        name: studentName,
        statement: 'qui a validé les dix étapes du parcours aquatique le 12 janvier 2027',
      },
      { type: 'badge', text: 'VALIDÉ' },
      { type: 'fields', labels: ['Nom et prénom', 'Date de naissance', 'Établissement', 'Date'] },
      { type: 'heading', text: 'Parcours' },
      {
        type: 'checklist',
        items: SWIM_STEPS.map((label) => ({ label, isChecked: true, detail: '12 janv. 2027' })),
      },
      { type: 'heading', text: 'Le professeur atteste que l’élève' },
      { type: 'checklist', items: ATTESTATIONS.map((label) => ({ label, isChecked: false })) },
      { type: 'signatures', labels: ['Le professeur d’EPS', 'Le chef d’établissement'] },
    ],
  };
}
