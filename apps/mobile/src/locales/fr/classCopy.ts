import type * as en from '../en';

export const classCopy: typeof en.classCopy = {
  title: 'Copier vers une classe',
  explanation:
    'Le niveau, l’historique de VMA et les étapes de natation suivent chaque élève. La classe {{name}} garde ses élèves, ses séances et ses résultats.',
  target: 'Copier vers',
  newClass: 'Une nouvelle classe',
  selectedCount: 'Sélection : {{selected}} sur {{total}}',
  include: 'Copier {{name}}',
  alreadyCopied: 'Déjà en {{name}}',
  swimming: 'Natation {{validated}}/{{total}}',
  noHistory: 'Ni VMA ni étape de natation',
  submit_one: 'Copier {{count}} élève',
  submit_other: 'Copier {{count}} élèves',
  createAndCopy: 'Créer et copier',
  done_one: '{{count}} élève ajouté en {{name}}.',
  done_other: '{{count}} élèves ajoutés en {{name}}.',
  updated: 'Personne à ajouter : les dossiers de {{name}} sont à jour.',
  sameClass: 'C’est la classe que vous copiez. Choisissez un autre nom ou une autre année.',
  failed: 'Cette classe n’a pas pu être ouverte et rien n’a été copié. Réessayez.',
  emptyTitle: 'Personne à copier',
  emptyMessage: 'Cette classe n’a pas encore d’élèves.',
  namesakes: {
    title: 'Mêmes noms en {{name}}',
    message:
      'Si c’est le même élève, son historique rejoint le dossier existant. Désactivez les simples homonymes.',
    same: 'Même élève',
    different: 'Homonyme : ajout sous le nom {{name}}',
    toggle: '{{name}} est le même élève',
    submit: 'Copier',
  },
};
