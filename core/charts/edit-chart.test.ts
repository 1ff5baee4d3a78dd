import { expect, it } from 'vitest';
import { adjustSelection } from './edit-chart';

it('moves an item that was dragged past the edge from where it is drawn', () => {
  const doc = { layout: {}, items: [{ id: 'item', text: 'Reunion', x: 1, y: 0.5, width: 0.4 }] };
  const poster = { x: 0, y: 0, width: 100, height: 100 };
  const adjustment = { dx: -10, dy: 0, factor: 1 };
  const { items } = adjustSelection(doc, 'item', adjustment, poster, { width: 40, height: 10 });
  expect(items[0].x).toBeCloseTo(0.7);
});
