import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';

it.each([
  ['54.49, -0.61', 54.49, -0.61],
  ['54.49,-0.61', 54.49, -0.61],
  ['(54.49 −0.61)', 54.49, -0.61],
  ['52,52; 13,405', 52.52, 13.405],
  ['52,52, 13,405', 52.52, 13.405],
  ['52, 13', 52, 13],
  ['N54.49 W0.61', 54.49, -0.61],
  ['33.87 s, 151.21 e', -33.87, 151.21],
  ['0.61° W, 54.49° N', 54.49, -0.61],
  ['54°30′N 0°36′W', 54.5, -0.6],
  [`48°51'36"N 2°21'00"E`, 48.86, 2.35],
  [`-0°30', -78°30'36"`, -0.5, -78.51],
])('reads %s', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat, lng });
});

it.each([
  '',
  '54.49',
  '52,13',
  '91, 0',
  '0, 181',
  'Whitby',
  '54N 3S',
  '-54N 3E',
  '54°61′N 3°E',
  '1 2 3',
  '54°30′',
  '54.1, 3.2, 8.4, 9.1',
])('refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});

it('reads back what it formats', () => {
  const createAngleArbitrary = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  fc.assert(
    fc.property(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ lat, lng });
    }),
  );
});
