import type * as en from '../en';

export const clock: typeof en.clock = {
  getReady: 'À vos marques',
  paused: 'En pause',
  noSound: 'Pas de son',
  returnTo: 'Revenir à {{name}}',
  muted: 'Le son est coupé. Les bips risquent d’être inaudibles.',
  interrupted: 'Les bips sont interrompus. Le chrono continue et ils le rattraperont.',
  remote: 'Les bips sonnent sur l’appareil qui a lancé ce chrono.',
  short: {
    muted: 'Son coupé : bips inaudibles.',
    interrupted: 'Bips interrompus, le chrono continue.',
    remote: 'Bips sur un autre appareil. Sonner ici',
  },
  playHere: 'Sonner ici',
  soundCheck: 'Tester le son',
  stopSoundCheck: 'Arrêter le test du son',
  soundCheckFailed: 'Le son n’a pas pu être joué. Raccrochez, libérez de l’espace et réessayez.',
  sounds: {
    leadIn: '3, 2, 1',
    start: 'Départ',
    marker: 'Plot',
    stage: 'Palier suivant',
    work: 'Effort',
    rest: 'Récupération',
    timeLimit: 'Temps limite',
    end: 'Fin',
  },
};
