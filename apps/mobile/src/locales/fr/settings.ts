import type * as en from '../en';

export const settings: typeof en.settings = {
  title: 'Réglages',
  theme: 'Thème',
  themes: { dark: 'Sombre', light: 'Clair', system: 'Système' },
  themeHint: 'Le thème clair se lit mieux au soleil.',
  language: 'Langue',
  languages: { en: 'English', fr: 'Français', system: 'Système' },
  version: 'Chalkline {{version}}',
  export: {
    title: 'Exporter mes données',
    message: 'Un ZIP de fichiers CSV et JSON avec toutes vos classes et tous vos résultats.',
    start: 'Préparer un export',
    restart: 'Nouvel export',
    preparing: 'Préparation de l’export… {{percent}} %',
    ready: 'Votre export du {{date}} est prêt. Il sera supprimé le {{expiryDate}}.',
    failed: 'L’export n’a pas pu être préparé. Réessayez.',
    download: 'Télécharger',
  },
};
