import { expect, it } from 'vitest';
import { sanitizeFileName } from './file-name';

it('removes the square brackets that Android rejects in a file URI', () => {
  expect(sanitizeFileName('Ancestors of [Unknown] Smith.pdf')).toBe(
    'Ancestors of Unknown Smith.pdf',
  );
});

it('removes path segments', () => {
  expect(sanitizeFileName('../Smith/Jones.ged')).toBe('Smith Jones.ged');
});

it('keeps the extension of a truncated name', () => {
  expect(sanitizeFileName(`${'é'.repeat(200)}.ged`)).toBe(`${'é'.repeat(60)}.ged`);
});
