import type * as en from '../en';

export const students: typeof en.students = {
  newTitle: 'Nouvel élève',
  firstName: 'Prénom',
  lastInitial: 'Initiale du nom',
  lastInitialHint: 'Seule l’initiale du nom de famille est conservée.',
  sex: 'Sexe',
  sexes: { F: 'Fille', M: 'Garçon', other: 'Autre', unset: 'Non précisé' },
  birthYear: 'Année de naissance (facultatif)',
  ability: 'Niveau',
  abilityHint:
    'De 1 (débutant) à 5 (expert). Il sert à équilibrer les équipes et n’apparaît dans aucun outil.',
  saveAndAdd: 'Enregistrer et continuer',
  added: '{{name}} fait partie de la classe.',
  errors: {
    firstNameRequired: 'Saisissez un prénom.',
    firstNameTooLong: '{{max}} caractères au maximum.',
    lastInitial: 'Saisissez une lettre.',
    birthYear: 'Saisissez une année de {{min}} à {{max}}.',
  },
  namesake: {
    title: '{{name}} existe déjà',
    message: 'Sur une tuile ou dans un classement, vous ne pourriez pas les distinguer.',
    change: 'Les distinguer',
    changeDescription: 'Ajoutez au prénom un surnom, un deuxième prénom ou un numéro',
    keep: 'Garder le même nom',
  },
  deletion: {
    action: 'Supprimer l’élève',
    title: 'Supprimer {{name}} ?',
    message:
      'Son dossier sera supprimé avec tous ses résultats, ses étapes de natation et ses dispenses, sur tous vos appareils. C’est définitif.',
    done: '{{name}} ne fait plus partie de la classe.',
  },
  abilities: {
    title: 'Niveaux',
    level: 'Niveau {{level}}',
  },
};
