import { foldText } from './text';

/** Frequent in French- and English-speaking schools, and rare as last names. */
const COMMON_FIRST_NAMES = new Set(
  `aaron abigail ada adam adele adrien agathe aicha aiden alba alex alexandre alexis alice alicia
  amelia amelie amine amir ambre ana anais ann andrew anna anne antoine aria arthur ava axel aya ayden
  baptiste benjamin caleb camille capucine carla carlos celia charlie charlotte chloe claire
  clara clemence daisy daniel diego dylan eden elena eli elijah elise elizabeth ella ellie eloise
  elsa emile emilie emily emma enzo ethan eva evan evie fatima finn florian freddie freya gabin
  gabriel gaspard george grace hannah harry hugo ibrahim ilyes imane ines iris isaac isabella isla
  ivy jack jacob jade jake jane jean jeanne jessica john jose joshua jules julia julie julien juliette
  kenza kevin killian lana laura laure layla lea leila lena leo leon leonie liam lila lilou lily
  lina lisa lola lou louis louise luca lucas lucie lucy luke luna mael maelle maelys malo manon margaux
  margot maria marie marius mateo matheo mathilde mathis matthew maxence maxime maya mehdi mia
  michael mila mohamed muhammad nathan nina noa noah noe noemie nolan nora nour oceane oliver
  olivia omar oscar owen paul pauline pierre poppy quentin raphael rayan romane romy rose ruby
  ryan sacha sam samuel sara sarah sofia sophia sophie theo tiago timeo tom valentin victor
  victoria william yanis yasmine youssef zoe`.split(/\s+/),
);

export function isCommonFirstName(name: string): boolean {
  return COMMON_FIRST_NAMES.has(foldText(name).split(' ')[0] ?? '');
}
