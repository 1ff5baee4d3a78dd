import { expect, it } from 'vitest';
import { formatName, formatSurname, joinNameParts } from './names';

const name = { id: '1', given: 'Edward_VII', surname: 'of_Wales' };

it('formats the underscores in a name as spaces', () => {
  expect(formatName(name)).toBe('Edward VII of Wales');
});

it('formats the underscores in a surname as spaces', () => {
  expect(formatSurname(name)).toBe('of Wales');
});

it('joins the stored parts unchanged', () => {
  expect(joinNameParts(name)).toBe('Edward_VII of_Wales');
});
