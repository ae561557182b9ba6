export const account = {
  tagline: 'Tests, scores, teams and timers for PE',
  email: 'E-mail',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters.',
  showPassword: 'Show the password',
  hidePassword: 'Hide the password',
  displayName: 'Your name',
  signIn: {
    title: 'Welcome back',
    message: 'Sign in to find your classes on this device.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    createAccount: 'Create an account',
    expired: 'You were signed out. Sign in again: everything you recorded is still on this phone.',
  },
  signUp: {
    title: 'Create your account',
    message: 'Your classes stay on this phone and sync to your other devices.',
    submit: 'Create account',
    signIn: 'I already have an account',
  },
  reset: {
    title: 'Reset your password',
    message: 'We will e-mail you a code.',
    sendCode: 'Send the code',
    codeTitle: 'Check your e-mail',
    codeMessage:
      'If {{email}} has an account, a code is on its way. Your other devices will be signed out.',
    code: '8-digit code',
    submit: 'Set the password',
    restart: 'Send another code',
    backToSignIn: 'Back to sign in',
  },
  change: {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    done: 'Password changed.',
  },
  deletion: {
    title: 'Delete account',
    message:
      'Your account and all its classes, students, results and exports are erased from the server and from this phone. This cannot be undone.',
    submit: 'Delete everything',
    done: 'Your account has been deleted.',
  },
  signOut: {
    title: 'Sign out',
    message:
      'Everything is synced. Your classes are removed from this phone until you sign in again.',
    unsyncedMessage_one:
      '{{count}} change has not reached the server. It stays on this phone and is sent when you sign in here again.',
    unsyncedMessage_other:
      '{{count}} changes have not reached the server. They stay on this phone and are sent when you sign in here again.',
    removalFailed: 'Your classes could not be removed from this phone.',
  },
  errors: {
    invalidEmail: 'Enter an e-mail address, such as name@school.org.',
    shortPassword: 'Use at least {{count}} characters.',
    invalidCodeFormat: 'Enter the 8 digits from the e-mail.',
    wrongCredentials: 'Wrong e-mail or password.',
    wrongPassword: 'Wrong password.',
    emailTaken: 'This e-mail already has an account. Sign in instead.',
    invalidCode: 'This code is wrong or has expired. Check it, or ask for another.',
    signInOffline: 'Offline, sign in needs a connection.',
    offline: 'Offline, this needs a connection.',
    rateLimited: 'Too many attempts. Wait a few minutes and try again.',
    unavailable: 'This is unavailable at the moment. Try again later.',
  },
};
