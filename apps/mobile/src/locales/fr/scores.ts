import type * as en from '../en';

export const scores: typeof en.scores = {
  name: 'Scores',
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
  view: 'Affichage',
  enterTab: 'Saisie · {{entered}} sur {{total}}',
  rankingTab: 'Classement',
  noScoresTitle: 'Pas encore de score',
  noScoresMessage: 'Le classement se met à jour pendant la saisie.',
};
