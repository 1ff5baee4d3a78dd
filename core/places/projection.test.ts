import { nodeGeoData } from '@kinbough/dev/node/node-geo-data';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { containsPoint } from '../paper/geometry';
import { fitProjection, projectOutlines, projectPoint } from './projection';

const frame = { x: 10, y: 20, width: 400, height: 300 };

it('fits any points inside the frame', () => {
  const coordinates = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1 }), (points) => {
      const projection = fitProjection(points, frame);
      expect(
        points.filter((point) => !containsPoint(frame, projectPoint(projection, point))),
      ).toEqual([]);
    }),
  );
});

it('draws only the countries in the frame', async () => {
  const projection = fitProjection([{ lat: 35.9, lng: 14.5 }], { ...frame, minSpanDegrees: 0.5 });
  const outlines = projectOutlines(await nodeGeoData.loadOutlines('fine'), projection);
  expect(outlines.map(({ countryCode }) => countryCode)).toEqual(['MT']);
});
