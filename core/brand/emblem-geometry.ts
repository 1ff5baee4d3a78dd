/** Kinbough's emblem, a bough that forks like a pedigree, in a square of this size. */
export const EMBLEM_SIZE = 100;

export const EMBLEM_STROKE_WIDTH = 4.5;

export const EMBLEM_BRANCHES =
  'M50 92V72M50 74C50 60 33 66 31 50M50 74C50 60 67 66 69 50' +
  'M31 50C30 44 25 42 21 38M31 50C30 42 37 39 38 31M69 50C70 44 75 42 79 38M69 50C70 42 63 39 62 31M38 92H62';

/** A leaf whose stem is at the origin and whose tip points up. */
export const LEAF_PATH = 'M0 0C-10-6-10-18 0-27C10-18 10-6 0 0Z';

export const EMBLEM_LEAF_TRANSFORMS = [
  'translate(22 39) rotate(-40)',
  'translate(38 33) rotate(-8)',
  'translate(62 33) rotate(8)',
  'translate(78 39) rotate(40)',
  'translate(36 66) rotate(-104) scale(0.7)',
  'translate(64 66) rotate(104) scale(0.7)',
];
