import { DELETE_ACCOUNT } from '@kinbough/core/protocol/account';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { TRANSFER_OWNERSHIP } from '@kinbough/core/protocol/sharing';
import { DELETE_TREE } from '@kinbough/core/protocol/trees';
import {
  DELETE_WEBSITE,
  GET_WEBSITE,
  LIST_WEBSITES,
  PUBLISH_WEBSITE,
  UNPUBLISH_WEBSITE,
  UPLOAD_SITE_PICTURE,
  UPLOAD_SITE_RECORDS,
} from '@kinbough/core/protocol/website';
import { describe, expect, it, vi } from 'vitest';
import { buildPerson, createTreeOf } from '../../support/awkward-families';
import { addMember, createClient, createOwnedTree, getOutcome } from '../api-client';
import { createLiveSite, createSite, encodeChunk } from '../site-client';

async function getWebsite({ owner, treeId }) {
  return (await owner.call(GET_WEBSITE, { treeId })).website;
}

function describeVersions(server) {
  it('goes from publishing to live', async () => {
    const site = await createSite(server);
    await site.openDraft();
    expect(await getWebsite(site)).toMatchObject({ status: 'publishing', isOnline: false });
    expect((await site.fetchFile()).status).toBe(404);
    expect(await site.publish()).toMatchObject({ status: 'live', publishedAt: expect.any(Number) });
    expect((await site.fetchFile()).status).toBe(200);
  });

  it('keeps the previous version, address and access when it fails', async () => {
    const site = await createLiveSite(server);
    const expectedPage = (await site.fetchFile()).text;
    const callEndpoint = (endpoint, input, options) =>
      input.status === 'live'
        ? Promise.reject(new ConnectionError())
        : site.owner.call(endpoint, input, options);
    const changes = {
      title: 'New',
      slug: 'new-address',
      isProtected: true,
      newPassword: '12345678',
    };
    expect(await getOutcome(site.publish({ ...changes, callEndpoint }))).toBe('needsConnection');
    expect(await getWebsite(site)).toMatchObject({ status: 'failed', isOnline: true });
    expect((await site.fetchFile()).text).toBe(expectedPage);
  });

  it('fails when a chunk is lost', async () => {
    const site = await createSite(server);
    const callEndpoint = (endpoint, input, options) =>
      endpoint === UPLOAD_SITE_RECORDS
        ? Promise.reject(new ConnectionError())
        : site.owner.call(endpoint, input, options);
    expect(await getOutcome(site.publish({ callEndpoint }))).toBe('needsConnection');
    expect(await getWebsite(site)).toMatchObject({ status: 'failed', isOnline: false });
  });

  it('uploads a large site in several chunks', async () => {
    const notes = [{ id: '1', text: 'A long story. '.repeat(20_000) }];
    const persons = [...'abcde'].map((id) => ({
      ...buildPerson(id, 'Ann/Smith', 'f', { death: '1900' }),
      notes,
    }));
    const site = await createSite(server);
    const callEndpoint = vi.fn(site.owner.call);
    await site.publish({ callEndpoint, tree: await createTreeOf(persons) });
    expect(
      callEndpoint.mock.calls.filter(([endpoint]) => endpoint === UPLOAD_SITE_RECORDS),
    ).toHaveLength(3);
    expect((await site.fetchFile('search.html?q=ann')).text).toContain('5 persons');
  });

  it('fails when the device stops uploading', async () => {
    const site = await createSite(server);
    await site.openDraft();
    server.switches.clockOffsetMs = 6 * 60 * 1000;
    expect((await getWebsite(site)).status).toBe('failed');
  });

  it('refuses uploads to a superseded version', async () => {
    const site = await createSite(server);
    const draft = await site.openDraft();
    await site.openDraft();
    const upload = site.owner.call(UPLOAD_SITE_RECORDS, draft, { bytes: encodeChunk([]) });
    expect(await getOutcome(upload)).toBe('site:errors.superseded');
  });

  it('refuses to switch to an incomplete version', async () => {
    const site = await createSite(server);
    const input = { ...(await site.openDraft()), status: 'live', recordCount: 5 };
    expect(await getOutcome(site.owner.call(PUBLISH_WEBSITE, input))).toBe(
      'site:errors.incomplete',
    );
  });

  it('uploads no picture a second time', async () => {
    const site = await createLiveSite(server);
    const callEndpoint = vi.fn(site.owner.call);
    await site.publish({ callEndpoint });
    expect(callEndpoint.mock.calls.map(([endpoint]) => endpoint)).not.toContain(
      UPLOAD_SITE_PICTURE,
    );
    const [fileName] = /\w+-small\.jpg/.exec((await site.fetchFile()).text);
    expect((await site.fetchFile(fileName)).status).toBe(200);
  });
}

function describeValidation(server) {
  it.each([
    ['markup', Buffer.from('<html></html>'), 'invalidRequest'],
    ['an unknown kind', encodeChunk([{ kind: 'page', id: 'a' }]), 'invalidRequest'],
    [
      'a picture with a path',
      encodeChunk([{ kind: 'picture', id: 'a', fileName: '../a.jpg' }]),
      'invalidRequest',
    ],
    ['a newer format', encodeChunk([], 2), 'site:errors.unsupportedFormat'],
  ])('refuses %s as records', async (_name, bytes, expected) => {
    const site = await createSite(server);
    const upload = site.owner.call(UPLOAD_SITE_RECORDS, await site.openDraft(), { bytes });
    expect(await getOutcome(upload)).toBe(expected);
  });

  it('refuses markup as a picture', async () => {
    const site = await createSite(server);
    const input = { ...(await site.openDraft()), fileName: `${'a'.repeat(16)}.jpg` };
    const upload = site.owner.call(UPLOAD_SITE_PICTURE, input, { bytes: Buffer.from('<html>') });
    expect(await getOutcome(upload)).toBe('invalidRequest');
  });

  it.each([
    [{ isProtected: true }, 'sync:validation.passwordRequired'],
    [{ isProtected: true, newPassword: '1234567' }, 'invalidRequest'],
    [{ title: 'For Lively Youngster' }, 'site:errors.privateTitle'],
    [{ slug: 'secreta-secretson-tree' }, 'site:errors.privateSlug'],
  ])('refuses %o', async (overrides, expected) => {
    const site = await createSite(server);
    expect(await getOutcome(site.publish(overrides))).toBe(expected);
    expect((await site.fetchFile()).status).toBe(404);
  });

  it("refuses another user's address, even while it is unpublished", async () => {
    const { owner, treeId, settings } = await createLiveSite(server);
    await owner.call(UNPUBLISH_WEBSITE, { treeId });
    const otherSite = await createSite(server);
    expect(await getOutcome(otherSite.publish({ slug: settings.slug }))).toBe(
      'site:errors.slugTaken',
    );
  });
}

function describeRemoval(server) {
  const listContent = () =>
    Promise.all(
      ['websiteRecords', 'websitePictures'].map((table) =>
        server.database.selectFrom(table).select('websiteId').execute(),
      ),
    );

  it.each([
    ['unpublishing', UNPUBLISH_WEBSITE],
    ['deleting the website', DELETE_WEBSITE],
    ['deleting the account', DELETE_ACCOUNT],
  ])('ends with %s, which deletes all content', async (_name, endpoint) => {
    const expectedRowCount = (await listContent()).flat().length;
    const site = await createLiveSite(server);
    await site.owner.call(endpoint, { treeId: site.treeId, slug: site.settings.slug });
    expect((await site.fetchFile()).status).toBe(404);
    expect((await listContent()).flat()).toHaveLength(expectedRowCount);
  });

  it('ends with deleting the cloud tree', async () => {
    const site = await createSite(server, await createOwnedTree(server));
    await site.publish();
    await site.owner.call(DELETE_TREE, { treeId: site.treeId });
    expect((await site.fetchFile()).status).toBe(404);
  });

  it("passes to the tree's new owner", async () => {
    const cloudTree = await createOwnedTree(server);
    const { owner, treeId } = cloudTree;
    const site = await createSite(server, cloudTree);
    await site.publish();
    const successor = await addMember(server, cloudTree, 'editor');
    await owner.call(TRANSFER_OWNERSHIP, { treeId, memberId: successor.memberId });
    await successor.call(UNPUBLISH_WEBSITE, { treeId });
    expect((await site.fetchFile()).status).toBe(404);
  });

  it("keeps a local tree's site from other users", async () => {
    const { treeId, settings, fetchFile } = await createLiveSite(server);
    const otherUser = await createClient(server);
    await otherUser.call(UNPUBLISH_WEBSITE, { treeId });
    await otherUser.call(DELETE_WEBSITE, { slug: settings.slug });
    expect(await otherUser.call(GET_WEBSITE, { treeId })).toEqual({});
    expect(await otherUser.call(LIST_WEBSITES)).toEqual([]);
    expect((await fetchFile()).status).toBe(200);
  });
}

export function describePublishingContract(server) {
  describe('publishing', () => {
    describeVersions(server);
    describeValidation(server);
    describeRemoval(server);
  });
}
