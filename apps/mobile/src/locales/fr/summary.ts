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
  feedbackTab: 'Bilan · {{rated}} sur {{total}}',
  recordedTab: 'Relevés · {{total}}',
  setEngaged: { everyone: 'Mettre « Engagé » à tous', remaining: 'Mettre « Engagé » aux autres' },
  undoLabels: { everyone: 'pour tous', remaining: 'pour les autres' },
  complete: 'Tout le monde a un niveau',
  recordedList: 'Relevés : {{titles}}',
  printSummary: 'Imprimer le bilan',
};
