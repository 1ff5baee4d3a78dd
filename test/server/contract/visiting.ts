import { describe, expect, it } from 'vitest';
import { crawlSite, PRIVATE_DATA_PATTERN } from '../../support/sites';
import { createLiveSite } from '../site-client';

const PASSWORD = 'acorns and oaks';
const PROTECTION = { isProtected: true, newPassword: PASSWORD };

function submitPassword(site, password, fileName = '') {
  return site.fetchFile(fileName, { method: 'POST', body: new URLSearchParams({ password }) });
}

/** Returns fetch options that carry the access cookie. */
async function signInVisitor(site) {
  const { headers } = await submitPassword(site, PASSWORD);
  return { headers: { cookie: headers.get('set-cookie').split(';')[0] } };
}

function crawlServer(site, options) {
  return crawlSite(async (fileName) => {
    const { status, text } = await site.fetchFile(fileName, options);
    return status === 200 ? text : undefined;
  });
}

async function searchNames(site, query) {
  const { status, text } = await site.fetchFile(`search.html?q=${encodeURIComponent(query)}`);
  expect(status).toBe(200);
  return Array.from(text.matchAll(/<b>(.*?)<\/b/g), ([, name]) => name);
}

export function describeVisitingContract(server) {
  describe('a published site', () => {
    it('has no broken link, and nothing of a hidden or living person', async () => {
      const { files, brokenLinks } = await crawlServer(await createLiveSite(server));
      expect(brokenLinks).toEqual([]);
      expect([...files].join()).toContain('ada.jpg');
      expect([...files].join()).not.toMatch(PRIVATE_DATA_PATTERN);
    });

    it('searches names and years, ignoring case, accents and order', async () => {
      const site = await createLiveSite(server);
      expect(await searchNames(site, 'OAKLEY')).toEqual(['Adá Oakley', 'Basil Oakley']);
      expect(await searchNames(site, 'birch, àda')).toEqual(['Adá Oakley']);
      expect(await searchNames(site, 'oak 1870')).toEqual(['Basil Oakley']);
    });

    it('finds nobody for private names and special characters', async () => {
      const site = await createLiveSite(server);
      for (const query of ['lively', 'living', 'secreta', '%', '\0', '<b>bold</b>'])
        expect(await searchNames(site, query)).toEqual([]);
    });

    it('forbids scripts and outside requests', async () => {
      const { headers } = await (await createLiveSite(server)).fetchFile();
      expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'/);
      expect(headers.get('content-security-policy')).not.toMatch(/script|unsafe/);
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    });

    it.each([
      [{}, true],
      [{ allowsIndexing: true }, false],
      [{ allowsIndexing: true, ...PROTECTION }, true],
    ])('with %o keeps search engines out: %s', async (settings, expected) => {
      const { headers, text } = await (await createLiveSite(server, settings)).fetchFile();
      expect([headers.has('x-robots-tag'), text.includes('noindex')]).toEqual([expected, expected]);
    });

    it('answers an unknown page with its menu', async () => {
      const response = await (await createLiveSite(server)).fetchFile('person-gone.html');
      expect(response).toMatchObject({
        status: 404,
        text: expect.stringContaining('surnames.html'),
      });
    });
  });

  describe("a site's password", () => {
    it('guards every page and picture', async () => {
      const site = await createLiveSite(server, PROTECTION);
      const { files } = await crawlServer(site, await signInVisitor(site));
      const fileNames = [...files.keys()].filter(
        (name) => !['style.css', 'icon.svg'].includes(name),
      );
      expect(fileNames).toContainEqual(expect.stringMatching(/\.jpg$/));
      for (const fileName of [...fileNames, 'search.html?q=oakley']) {
        const { status, text } = await site.fetchFile(fileName);
        expect(status, fileName).toBe(403);
        expect(text).not.toMatch(/Oakley|Our family/);
      }
    });

    it('leads back to the requested page', async () => {
      const site = await createLiveSite(server, PROTECTION);
      const { headers } = await submitPassword(site, PASSWORD, 'search.html?q=ada');
      expect(headers.get('location')).toBe(`/sites/${site.settings.slug}/search.html?q=ada`);
    });

    it('is stored hashed and never logged', async () => {
      await signInVisitor(await createLiveSite(server, PROTECTION));
      const rows = await server.database.selectFrom('websites').selectAll().execute();
      expect(JSON.stringify([rows, server.logLines])).not.toContain('acorns');
    });

    it('signs visitors out when it changes', async () => {
      const site = await createLiveSite(server, PROTECTION);
      const options = await signInVisitor(site);
      await site.publish({ isProtected: true });
      expect((await site.fetchFile('', options)).status).toBe(200);
      await site.publish({ isProtected: true, newPassword: 'another password' });
      expect((await site.fetchFile('', options)).status).toBe(403);
    });

    it('opens no other site', async () => {
      const options = await signInVisitor(await createLiveSite(server, PROTECTION));
      const otherSite = await createLiveSite(server, PROTECTION);
      expect((await otherSite.fetchFile('', options)).status).toBe(403);
    });

    it('is asked for again after 30 days', async () => {
      const site = await createLiveSite(server, PROTECTION);
      const options = await signInVisitor(site);
      server.switches.clockOffsetMs = 31 * 24 * 60 * 60 * 1000;
      expect((await site.fetchFile('', options)).status).toBe(403);
    });

    it('is refused for a while after ten wrong attempts', async () => {
      const site = await createLiveSite(server, PROTECTION);
      await Promise.all(Array.from({ length: 10 }, () => submitPassword(site, 'wrong')));
      expect((await submitPassword(site, PASSWORD)).status).toBe(429);
      server.switches.clockOffsetMs = 16 * 60 * 1000;
      expect((await submitPassword(site, PASSWORD)).status).toBe(303);
    });
  });
}
