import { expect, it } from 'vitest';
import { createTreeWith } from '../../test/support/edited-trees';
import { getPortraits } from './portraits';

const tree = await createTreeWith([
  { kind: 'media', id: 'photo', mediaKind: 'photo', fileKey: 'a.jpg' },
  { kind: 'media', id: 'scan', mediaKind: 'document', fileKey: 'b.png' },
  { kind: 'media', id: 'pdf', mediaKind: 'photo', fileKey: 'c.pdf' },
  { kind: 'media', id: 'noFile', mediaKind: 'photo' },
]);

it.each([
  [
    'takes the first photo that can be shown',
    undefined,
    ['noFile', 'pdf', 'scan', 'photo'],
    'photo',
  ],
  ['prefers the chosen picture', 'scan', ['photo', 'scan'], 'scan'],
  ['skips a chosen picture that is gone', 'gone', ['photo'], 'photo'],
  ['does not take a document unasked', undefined, ['scan'], undefined],
])('%s', async (_title, portraitMediaId, mediaIds, expectedId) => {
  const media = mediaIds.map((mediaId) => ({ id: mediaId, mediaId }));
  const portraits = await getPortraits(tree, [{ id: 'ana', portraitMediaId, media }]);
  expect(portraits.get('ana')?.id).toBe(expectedId);
});
