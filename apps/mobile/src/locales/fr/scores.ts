import type * as en from '../en';

export const scores: typeof en.scores = {
  name: 'Scores',
  mode: 'Type de score',
  modes: { individual: 'Individuel', team: 'Par équipe' },
  teamCorrection: 'La correction vaut pour toute l’équipe {{team}}.',
  event: 'Que mesurez-vous ?',
  eventPlaceholder: 'Saut en longueur, 50 m, paniers…',
  unit: 'Unité',
  units: { points: 'Points', seconds: 'Secondes', metres: 'Mètres' },
  values: { points: '{{value}} pts', seconds: '{{value}} s', metres: '{{value}} m' },
  direction: 'Classement',
  directions: { higher: 'Le plus grand gagne', lower: 'Le plus petit gagne' },
  attempts: 'Essais',
  attemptsHint: 'Le meilleur compte',
  attempt: 'Essai {{number}}',
  bestValue: 'Meilleur : {{value}}',
  begin: 'Saisir les scores',
  enterTab: 'Saisie · {{entered}} sur {{total}}',
  noScoresTitle: 'Pas encore de score',
  noScoresMessage: 'Le classement se met à jour pendant la saisie.',
};
