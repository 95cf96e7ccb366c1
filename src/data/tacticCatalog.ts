export interface TacticOptions {
  scents: readonly string[];
  calls: readonly string[];
  decoys: readonly string[];
}

export const TACTIC_CATALOG = {
  deer: {
    scents: ['Doe estrus', 'Buck urine', 'Tarsal', 'Cover scent'],
    calls: ['Grunt', 'Bleat', 'Snort-wheeze'],
    decoys: ['Buck', 'Doe'],
  },
  elk: {
    scents: ['Cow estrus', 'Cover scent'],
    calls: ['Bugle', 'Cow call', 'Chuckle', 'Raking'],
    decoys: ['Cow', 'Spike bull'],
  },
  moose: {
    scents: ['Cow estrus', 'Cover scent'],
    calls: ['Cow call', 'Bull grunt', 'Raking'],
    decoys: ['Cow'],
  },
  openCountry: { scents: ['Cover scent'], calls: [], decoys: [] },
  pronghorn: { scents: ['Cover scent'], calls: ['Challenge'], decoys: ['Buck', 'Doe'] },
  bear: { scents: ['Anise', 'Cover scent'], calls: ['Fawn distress', 'Rabbit distress'], decoys: [] },
  hog: { scents: ['Sow in heat', 'Cover scent'], calls: ['Grunt', 'Squeal', 'Feeding'], decoys: [] },
  turkey: {
    scents: [],
    calls: ['Box', 'Slate', 'Diaphragm', 'Locator'],
    decoys: ['Hen', 'Jake', 'Strutter'],
  },
  duck: {
    scents: [],
    calls: ['Hail call', 'Quack', 'Feed chuckle', 'Whistle'],
    decoys: ['Floaters', 'Spinning wing', 'Jerk rig'],
  },
  goose: { scents: [], calls: ['Honk', 'Cluck', 'Moan'], decoys: ['Full-body', 'Silhouettes', 'Socks'] },
  dove: { scents: [], calls: [], decoys: ['Clip-on', 'Spinning wing'] },
  smallGame: { scents: [], calls: [], decoys: [] },
  predator: {
    scents: ['Cover scent'],
    calls: ['Rabbit distress', 'Howl', 'Pup distress'],
    decoys: ['Motion decoy'],
  },
} as const satisfies Record<string, TacticOptions>;
