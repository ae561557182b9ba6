import type * as en from '../en';

export const tools: typeof en.tools = {
  alreadyUsed: 'Vous avez déjà utilisé cet outil pendant cette séance.',
  continue: 'Reprendre : {{title}}',
  startedAt: 'Commencé à {{time}}',
  startNew: 'En commencer un autre',
  noStudentsTitle: 'Pas encore d’élèves',
  noStudentsMessage: 'Ajoutez vos élèves pour utiliser cet outil.',
  addStudents: 'Ajouter des élèves',
  settings: 'Réglages',
  noParticipants: 'Choisissez au moins un élève présent.',
  startMode: {
    label: 'Départ',
    mass: 'Groupé',
    massHint: 'tous ensemble',
    staggered: 'Échelonné',
    staggeredHint: 'un appui par élève',
  },
  participants: 'Qui participe',
  participantCount: '{{selected}} sur {{total}} élèves présents',
  selectAll: 'Tous',
  selectNone: 'Personne',
  noMas: 'Sans VMA',
  lapCount_one: '{{count}} tour',
  lapCount_other: '{{count}} tours',
  tapToStart: 'Au départ',
  ranking: 'Classement',
};
