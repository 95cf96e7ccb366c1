import { ANIMAL_CLASSES, type AnimalClass } from '../types/enums';
import type { GameIconName } from './iconPaths.generated';
import { TACTIC_CATALOG, type TacticOptions } from './tacticCatalog';

export const SPECIES_CATEGORIES = [
  'Deer',
  'Big game',
  'Birds',
  'Small game and predators',
  'Your own',
] as const;

export interface SpeciesTraits {
  category: (typeof SPECIES_CATEGORIES)[number];
  icon: GameIconName;
  /** Excludes `unknown`, which every species offers. */
  classes: readonly AnimalClass[];
  tactics: TacticOptions;
  antleredClasses?: readonly AnimalClass[];
  hasBeard?: boolean;
  hasHarvestCount?: boolean;
}

export interface SpeciesProfile extends SpeciesTraits {
  name: string;
  /** Absent when the plural equals `name`. */
  pluralName?: string;
  /** Other names for the same species, in lower case. */
  synonyms?: readonly string[];
  /** Narrower names that find this entry in the catalogue's search, in lower case. */
  keywords?: string;
}

const DEER: SpeciesTraits = {
  category: 'Deer',
  icon: 'deer',
  classes: ['buck', 'doe', 'fawn'],
  antleredClasses: ['buck'],
  tactics: TACTIC_CATALOG.deer,
};
const BISON: SpeciesTraits = {
  category: 'Big game',
  icon: 'bison',
  classes: ['bull', 'cow', 'calf'],
  tactics: TACTIC_CATALOG.openCountry,
};
const ELK: SpeciesTraits = {
  ...BISON,
  icon: 'stag-head',
  antleredClasses: ['bull'],
  tactics: TACTIC_CATALOG.elk,
};
const SHEEP: SpeciesTraits = { ...BISON, icon: 'ram-profile', classes: ['ram', 'ewe'] };
const BEAR: SpeciesTraits = {
  category: 'Big game',
  icon: 'bear-head',
  classes: ['boar', 'sow'],
  tactics: TACTIC_CATALOG.bear,
};
const HOG: SpeciesTraits = { ...BEAR, icon: 'boar', tactics: TACTIC_CATALOG.hog };
const UPLAND_BIRD: SpeciesTraits = {
  category: 'Birds',
  icon: 'feather',
  classes: ['rooster', 'hen'],
  hasHarvestCount: true,
  tactics: TACTIC_CATALOG.smallGame,
};
const SMALL_GAME: SpeciesTraits = {
  category: 'Small game and predators',
  icon: 'rabbit',
  classes: [],
  hasHarvestCount: true,
  tactics: TACTIC_CATALOG.smallGame,
};
const PREDATOR: SpeciesTraits = { ...SMALL_GAME, tactics: TACTIC_CATALOG.predator };

export const CUSTOM_SPECIES_TRAITS: SpeciesTraits = {
  category: 'Your own',
  icon: 'flat-paw-print',
  classes: ANIMAL_CLASSES.filter(animalClass => animalClass !== 'unknown'),
  antleredClasses: ['buck', 'bull'],
  hasHarvestCount: true,
  tactics: TACTIC_CATALOG.openCountry,
};

export const SPECIES_PROFILES: readonly SpeciesProfile[] = [
  { ...DEER, name: 'Whitetail', pluralName: 'Whitetails', synonyms: ['whitetail deer', 'white-tailed deer'] },
  { ...DEER, name: 'Mule deer', icon: 'deer-head', synonyms: ['muley'] },
  { ...DEER, name: 'Blacktail', pluralName: 'Blacktails', icon: 'deer-head', synonyms: ['blacktail deer'] },
  { ...DEER, name: 'Coues deer' },
  { ...DEER, name: 'Axis deer' },
  { ...DEER, name: 'Fallow deer' },
  { ...ELK, name: 'Elk', synonyms: ['wapiti'] },
  { ...ELK, name: 'Moose', tactics: TACTIC_CATALOG.moose },
  { ...BISON, name: 'Caribou', icon: 'stag-head', antleredClasses: ['bull', 'cow'] },
  {
    name: 'Pronghorn',
    category: 'Big game',
    icon: 'goat',
    classes: DEER.classes,
    tactics: TACTIC_CATALOG.pronghorn,
    synonyms: ['antelope'],
  },
  { ...SHEEP, name: 'Bighorn sheep', synonyms: ['bighorn'] },
  { ...SHEEP, name: 'Dall sheep' },
  { ...SHEEP, name: 'Aoudad' },
  { ...BISON, name: 'Bison' },
  { ...BEAR, name: 'Black bear', pluralName: 'Black bears' },
  { ...BEAR, name: 'Brown bear', pluralName: 'Brown bears', synonyms: ['grizzly'] },
  { ...HOG, name: 'Hog', pluralName: 'Hogs', synonyms: ['wild hog', 'feral hog', 'wild boar', 'wild pig'] },
  { ...HOG, name: 'Javelina' },
  {
    name: 'Turkey',
    pluralName: 'Turkeys',
    category: 'Birds',
    icon: 'turkey',
    classes: ['tom', 'jake', 'hen'],
    hasBeard: true,
    tactics: TACTIC_CATALOG.turkey,
    synonyms: ['wild turkey'],
  },
  {
    ...UPLAND_BIRD,
    name: 'Duck',
    pluralName: 'Ducks',
    icon: 'duck',
    keywords: 'mallard, teal, wood duck, pintail, gadwall, wigeon, canvasback, redhead, scaup, waterfowl',
    classes: ['drake', 'hen'],
    tactics: TACTIC_CATALOG.duck,
  },
  {
    ...UPLAND_BIRD,
    name: 'Goose',
    pluralName: 'Geese',
    icon: 'canadian-goose',
    keywords: 'canada goose, snow goose, specklebelly, brant, waterfowl',
    classes: [],
    tactics: TACTIC_CATALOG.goose,
  },
  { ...UPLAND_BIRD, name: 'Pheasant', pluralName: 'Pheasants', icon: 'rooster' },
  { ...UPLAND_BIRD, name: 'Quail' },
  { ...UPLAND_BIRD, name: 'Grouse', icon: 'two-feathers' },
  {
    ...UPLAND_BIRD,
    name: 'Dove',
    pluralName: 'Doves',
    icon: 'dove',
    classes: [],
    tactics: TACTIC_CATALOG.dove,
  },
  { ...SMALL_GAME, name: 'Rabbit', pluralName: 'Rabbits', keywords: 'cottontail, jackrabbit, hare' },
  { ...SMALL_GAME, name: 'Squirrel', pluralName: 'Squirrels', icon: 'squirrel' },
  { ...PREDATOR, name: 'Coyote', pluralName: 'Coyotes', icon: 'wolf-howl' },
  { ...PREDATOR, name: 'Fox', pluralName: 'Foxes', icon: 'fox' },
  { ...PREDATOR, name: 'Bobcat', pluralName: 'Bobcats', icon: 'lynx-head' },
  { ...PREDATOR, name: 'Raccoon', pluralName: 'Raccoons', icon: 'raccoon-head' },
];
