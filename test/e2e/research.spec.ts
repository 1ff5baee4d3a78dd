import { getButton, getField, getText, openPerson, openSampleTree, openTab } from './support/app';
import { expect, test } from './support/cloud';
import {
  interceptOutsideRequests,
  openArthursMatch,
  openNewTab,
  researchPerson,
  startConnected,
} from './support/research';

test('opens portals with the selected person’s query', async ({ page, context }) => {
  const outsideUrls = await interceptOutsideRequests(context);
  const geni = page.getByRole('link', { name: /^Geni/ });
  await openSampleTree(page);

  await test.step('a living person needs consent', async () => {
    await openTab(page, 'Research');
    await geni.click();
    await expect(page.getByText('Clara Alder may be living')).toBeVisible();
    expect(outsideUrls).toEqual([]);
    const tab = await openNewTab(page, getButton(page, 'Send and search'));
    await expect(tab).toHaveURL('https://www.geni.com/search?search_type=people&names=Clara+Alder');
    await tab.close();
  });

  await test.step('a dead person does not', async () => {
    await researchPerson(page, 'Nora Quinlan');
    const tab = await openNewTab(page, page.getByRole('link', { name: 'GEDBAS' }));
    await expect(tab).toHaveURL(
      'https://gedbas.genealogy.net/search/simple?firstname=Nora&lastname=Quinlan&placename=Cork%2C%20Ireland',
    );
    await tab.close();
  });

  await test.step('offline, the tab needs a connection', async () => {
    await context.setOffline(true);
    await expect(getText(page, 'Needs a connection')).toBeVisible();
  });
});

test('connects, searches, merges, downloads ancestors and undoes', async ({ page, context }) => {
  await interceptOutsideRequests(context);
  const searchUrls = [];
  page.on('request', (request) => {
    if (request.url().includes('/research/records?')) searchUrls.push(request.url());
  });
  await startConnected(page);

  await test.step('a living person is sent only with consent', async () => {
    await getButton(page, 'Search Sample Records').click();
    await expect(page.getByText('Clara Alder may be living')).toBeVisible();
    expect(searchUrls).toEqual([]);
    await getButton(page, 'Send and search').click();
  });

  await test.step('pages through matches and changes the search', async () => {
    await getButton(page, 'Next page').click();
    await expect(page.getByText('Matches 21–40 of 43')).toBeVisible();
    await getButton(page, 'Change the search').click();
    await getField(page, 'Surname').fill('Nobody');
    await getButton(page, 'Search').click();
    await expect(getText(page, 'No matches')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('a record hint links out', async () => {
    await openArthursMatch(page);
    const tab = await openNewTab(page, page.getByRole('link', { name: 'Census of England' }));
    await expect(tab).toHaveURL('https://records.invalid/ark:/61903/1:1:KWAL-912-0');
    await tab.close();
  });

  await test.step('merges only the chosen facts', async () => {
    await page.getByRole('checkbox', { name: 'Royal Navy' }).click();
    await page.getByRole('button', { name: /^Merge \d+ facts$/ }).click();
    await expect(page.getByText('Linked to entry KWAL-912')).toBeVisible();
    await getText(page, 'Merged facts about Arthur Alder from Sample Records').click();
    await openPerson(page, 'Arthur Alder');
    await expect(page.getByText('Christening')).toBeVisible();
    await expect(page.getByText('Royal Navy')).toBeHidden();
    await getButton(page, 'Research this person').click();
  });

  await test.step('the link says when it was last fetched', async () => {
    await expect(page.getByRole('button', { name: /Last fetched: \w+, \d\d:\d\d/ })).toBeVisible();
  });

  await test.step('downloads four generations, and undoes that', async () => {
    await page.getByRole('button', { name: 'Download ancestors' }).click();
    await getButton(page, 'Start the download').click();
    await expect(page.getByRole('group', { name: '30 persons added' })).toBeVisible();
    await getButton(page, 'Undo the download').click();
    await getButton(page, 'Start the download').waitFor();
    await getButton(page, 'Back').click();
    await openTab(page, 'People');
    await expect(getText(page, '1 of 12 persons')).toBeVisible();
  });

  // The stand-in is shared by parallel tests, so the backend's replies to an expired token are scripted.
  await test.step('an expired token asks to reconnect', async () => {
    await openTab(page, 'Research');
    await page.getByRole('button', { name: 'Download ancestors' }).click();
    await page.route('**/ancestry?*', async (route) => {
      const json = { provider: { id: '127.0.0.1', name: 'Sample Records' }, status: 'expired' };
      await page.route('**/research/account', (accountRoute) => accountRoute.fulfill({ json }));
      await route.fulfill({ status: 409, json: { textKey: 'research:errors.reconnect' } });
    });
    await getButton(page, 'Start the download').click();
    await getButton(page, 'OK').click();
    await expect(getButton(page, 'Connect again')).toBeVisible();
  });
});
