import { ANIMAL_CLASSES } from '../../types/enums';
import { getHarvestFieldVisibility } from '../harvestFields';
import { formatAnimalGroup } from '../recordLabels';
import {
  getSpeciesProfile,
  isNewSpeciesName,
  listAnimalClasses,
  listSuggestedSpecies,
  searchSpecies,
} from '../species';
import { addTactic } from '../trip/tactics';

it.each(['  whiteTAIL ', 'White-tailed deer', 'whitetails'])('matches %j to the catalogue', name => {
  expect(getSpeciesProfile(name).name).toBe('Whitetail');
});

it('offers the classes of the species, and unknown', () => {
  expect(listAnimalClasses('Turkey')).toEqual(['tom', 'jake', 'hen', 'unknown']);
});

it('offers every class for a custom species', () => {
  expect(listAnimalClasses('Nilgai')).toEqual(ANIMAL_CLASSES);
});

it('finds a custom species that was used before', () => {
  expect(searchSpecies('NIL', ['Nilgai']).map(profile => profile.name)).toEqual(['Nilgai']);
});

it('does not treat another spelling of a used custom species as new', () => {
  expect(isNewSpeciesName(' nilgai ', ['Nilgai'])).toBe(false);
});

it('suggests hunted species first and keeps the selection among them', () => {
  expect(listSuggestedSpecies(['Elk'], 'Moose')).toEqual(['Elk', 'Whitetail', 'Turkey', 'Moose']);
});

it.each([
  ['Whitetail', 'buck', true],
  ['Whitetail', 'doe', false],
  ['Elk', 'cow', false],
  ['Caribou', 'cow', true],
  ['Pronghorn', 'buck', false],
  ['Bison', 'bull', false],
])('hasAntlers for a %s %s is %s', (species, animalClass, expected) => {
  expect(getHarvestFieldVisibility({ species, animalClass }).hasAntlers).toBe(expected);
});

it.each([
  ['Whitetail', 'doe', 4, '4 does'],
  ['Elk', 'calf', 2, '2 calves'],
  ['Goose', 'unknown', 1200, '1,200 geese'],
  ['Coyote', 'unknown', 1, 'Coyote'],
])('formats %s, %s, %d as %j', (species, animalClass, count, expectedText) => {
  expect(formatAnimalGroup({ species, animalClass, count })).toBe(expectedText);
});

it('adds a typed tactic in the spelling of the matching option', () => {
  expect(addTactic([], 'GRUNT', ['Grunt', 'Bleat'])).toEqual(['Grunt']);
});
