import type * as en from '../en';

export const marking: typeof en.marking = {
  byStudent: 'Par élève',
  chooseStudent: 'Choisir un élève',
  previous: 'Précédent',
  next: 'Suivant',
  attendanceColumn: 'Présence',
  wholeClass: 'Classe',
  total: 'Total',
  nobodyPresentTitle: 'Personne n’est présent',
  nobodyPresentMessage:
    'Tous les élèves sont dispensés ou absents. Vérifiez l’appel de cette séance.',
  labels: {
    name: 'Nom',
    moveUp: 'Monter : {{label}}',
    moveDown: 'Descendre : {{label}}',
    remove: 'Retirer : {{label}}',
    removeTitle: 'Retirer « {{label}} » ?',
    removeMessage:
      'Ce que vous y avez relevé pendant cette séance sera supprimé à l’enregistrement.',
    removeConfirm: 'Retirer',
    duplicate: 'Ce nom est déjà dans la liste.',
    renameHint: 'Touchez un nom pour le modifier.',
    full: 'La liste est complète : {{max}} au plus.',
    empty: 'Ajoutez au moins un élément pour commencer.',
    suggestion: 'Ajouter {{label}}',
  },
};
