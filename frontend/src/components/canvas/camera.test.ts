import { expect, it } from 'vitest';
import { getFitCamera } from './camera';

it('fits a drawing below the top inset', () => {
  const rect = { x: 0, y: 0, width: 100, height: 400 };
  expect(getFitCamera(rect, { width: 300, height: 272 }, 40)).toEqual({
    x: 125,
    y: 56,
    scale: 0.5,
  });
});
