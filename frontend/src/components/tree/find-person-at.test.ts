import { expect, it } from 'vitest';
import { findPersonAt } from './find-person-at';

const frontNode = { personId: 'front', x: 0, y: 0, depth: 1, scale: 0.3 };
const backNode = { personId: 'back', x: 0, y: 20, depth: 0, scale: 0.3 };

it('gives a small card a 44-point target', () => {
  expect(findPersonAt([frontNode], { x: 0, y: 22 })).toBe('front');
  expect(findPersonAt([frontNode], { x: 0, y: 23 })).toBeUndefined();
});

it('prefers a direct hit to a near miss in front of it', () => {
  expect(findPersonAt([frontNode, backNode], { x: 0, y: 20 })).toBe('back');
});
