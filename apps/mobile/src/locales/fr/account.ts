import type * as en from '../en';

export const account: typeof en.account = {
  tagline: 'Tests, scores, équipes et chronos pour l’EPS',
  email: 'E-mail',
  password: 'Mot de passe',
  currentPassword: 'Mot de passe actuel',
  newPassword: 'Nouveau mot de passe',
  passwordHint: '{{count}} caractères au moins.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  displayName: 'Votre nom',
  signIn: {
    title: 'Bon retour',
    message: 'Connectez-vous pour retrouver vos classes.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    createAccount: 'Créer un compte',
    expired:
      'Votre connexion a expiré. Reconnectez-vous : toutes vos saisies sont restées sur ce téléphone.',
  },
  signUp: {
    title: 'Créez votre compte',
    message: 'Vos classes restent sur ce téléphone et se synchronisent avec vos autres appareils.',
    submit: 'Créer le compte',
    signIn: 'J’ai déjà un compte',
  },
  reset: {
    title: 'Mot de passe oublié',
    message: 'Nous vous envoyons un code par e-mail.',
    sendCode: 'Envoyer le code',
    codeTitle: 'Consultez vos e-mails',
    codeMessage:
      'Si {{email}} a un compte, un code vient d’être envoyé. Vos autres appareils seront déconnectés.',
    code: 'Code à 8 chiffres',
    submit: 'Changer le mot de passe',
    restart: 'Envoyer un autre code',
    backToSignIn: 'Retour à la connexion',
  },
  change: {
    title: 'Changer de mot de passe',
    message: 'Vos autres appareils seront déconnectés.',
    done: 'Mot de passe modifié.',
  },
  deletion: {
    title: 'Supprimer le compte',
    message:
      'Votre compte, ses classes, élèves, résultats et exports sont effacés du serveur et de ce téléphone. C’est définitif.',
    submit: 'Tout supprimer',
    done: 'Votre compte a été supprimé.',
  },
  signOut: {
    title: 'Se déconnecter',
    message:
      'Tout est synchronisé. Vos classes sont retirées de ce téléphone jusqu’à votre prochaine connexion.',
    unsyncedMessage_one:
      '{{count}} modification n’est pas arrivée sur le serveur. Elle reste sur ce téléphone et partira à votre prochaine connexion ici.',
    unsyncedMessage_other:
      '{{count}} modifications ne sont pas arrivées sur le serveur. Elles restent sur ce téléphone et partiront à votre prochaine connexion ici.',
    removalFailed: 'Vos classes n’ont pas pu être retirées de ce téléphone.',
  },
  errors: {
    invalidEmail: 'Saisissez une adresse e-mail, comme nom@college.fr.',
    shortPassword: 'Utilisez au moins {{count}} caractères.',
    invalidCodeFormat: 'Saisissez les 8 chiffres reçus par e-mail.',
    wrongCredentials: 'E-mail ou mot de passe incorrect.',
    wrongPassword: 'Mot de passe incorrect.',
    emailTaken: 'Cet e-mail a déjà un compte. Connectez-vous.',
    invalidCode: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    signInOffline: 'Hors ligne : il faut du réseau pour se connecter.',
    offline: 'Hors ligne : cette action demande du réseau.',
    rateLimited: 'Trop de tentatives. Réessayez dans quelques minutes.',
    unavailable: 'Ce service est indisponible pour le moment. Réessayez plus tard.',
  },
};
