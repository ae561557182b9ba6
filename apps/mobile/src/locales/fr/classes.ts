import type * as en from '../en';

export const classes: typeof en.classes = {
  title: 'Classes',
  add: 'Ajouter une classe',
  options: 'Options de {{name}}',
  lastSessionToday: '{{activity}}, aujourd’hui',
  lastSessionOn: '{{activity}}, {{date}}',
  empty: {
    title: 'Créez votre première classe',
    message:
      'Nommez-la, collez votre liste d’élèves, et direction le gymnase. Tout fonctionne sans connexion.',
    newYearTitle: 'Place à la nouvelle année',
    newYearMessage: 'Vos anciennes classes sont archivées. Créez celles de cette année.',
    create: 'Créer une classe',
    import: 'Importer une liste d’élèves',
  },
  firstPull: {
    loading: 'Récupération de vos classes…',
    offlineTitle: 'Vos classes ne sont pas encore sur ce téléphone',
    offlineMessage:
      'Connectez-vous une fois à Internet pour récupérer vos classes. En attendant, vous pouvez en créer une.',
    failedMessage:
      'Le serveur n’a pas répondu. Réessayez pour récupérer vos classes, ou créez-en une en attendant.',
  },
  form: {
    newTitle: 'Nouvelle classe',
    editTitle: 'Renommer la classe',
    name: 'Nom de la classe',
    namePlaceholder: '5e B',
    level: 'Niveau (facultatif)',
    levelPlaceholder: 'Cinquième',
    schoolYear: 'Année scolaire',
    nameRequired: 'Donnez un nom à la classe.',
    tooLong: '{{max}} caractères au maximum.',
    create: 'Créer et ajouter les élèves',
  },
  archive: {
    section: 'Classes archivées',
    count_one: '{{count}} classe',
    count_other: '{{count}} classes',
    action: 'Archiver',
    description: 'Quitte la liste et reste consultable',
    done: '{{name}} est archivée.',
    restore: 'Restaurer la classe',
    restored: '{{name}} est de retour dans vos classes.',
    lockedTitle: '{{name}} est archivée',
    lockedMessage: 'Elle reste consultable. Restaurez-la pour la modifier.',
    banner:
      'Cette classe est archivée. Ses dossiers, ses séances et son tableau de période restent consultables.',
  },
  deletion: {
    title: 'Supprimer {{name}} ?',
    message:
      'Ses élèves seront supprimés avec tous leurs résultats, leurs dispenses et les séances, sur tous vos appareils. C’est définitif.',
    countedMessage:
      'Ses {{studentCount}} élèves seront supprimés avec tous leurs résultats, leurs dispenses et les séances, sur tous vos appareils. C’est définitif.',
    archiveHint:
      'Pour garder les résultats, archivez la classe : elle quitte la liste et reste consultable.',
    archiveInstead: 'Archiver plutôt',
    confirm: 'Supprimer la classe',
    done: '{{name}} est supprimée.',
  },
  home: {
    menu: 'Menu de la classe',
    nameColumn: 'Nom',
    emptyTitle: 'Ajoutez vos élèves',
    emptyMessage:
      'Collez une liste de noms, importez le fichier de l’établissement, ou saisissez-les un par un.',
    addStudent: 'Ajouter un élève',
    termTable: 'Tableau de période',
    printRecords: 'Imprimer tous les dossiers',
    copy: 'Copier vers une autre classe',
  },
};
