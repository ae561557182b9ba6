import type * as en from '../en';

export const summary: typeof en.summary = {
  name: 'Bilan',
  title: 'Bilan de séance',
  levels: {
    notEngaged: 'Non engagé',
    partial: 'Partiel',
    engaged: 'Engagé',
    exemplary: 'Exemplaire',
  },
  engagement: 'Engagement',
  level: 'Niveau (1–4)',
  note: 'Réussite',
  noteField: 'Réussite (facultatif)',
  notePlaceholder: 'A emmené son binôme jusqu’au bout',
  addNote: 'Annoter',
  noteFor: 'Remarque pour {{name}}',
  view: 'Affichage',
  feedbackTab: 'Bilan · {{rated}} sur {{total}}',
  recordedTab: 'Relevés · {{total}}',
  setEveryone: 'Mettre « Engagé » à tous',
  setRemaining: 'Mettre « Engagé » aux autres',
  undoEveryone: 'pour tous',
  undoRemaining: 'pour les autres',
  printSummary: 'Imprimer le bilan',
  printObservations: 'Imprimer les fiches d’observation',
  observationSheets: 'Fiches d’observation',
};
