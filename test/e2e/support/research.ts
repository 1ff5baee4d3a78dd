import { RECORDS_LOGIN } from '@kinbough/dev/records/identity-routes';
import { getButton, getField, openPerson, openSampleTree, openTab } from './app';
import { createAccount, submitSignIn } from './cloud';

/** Answers every request to a host other than loopback, so that no test loads a real site. */
export async function interceptOutsideRequests(context) {
  const urls = [];
  await context.route(/^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/, (route) => {
    urls.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' });
  });
  return urls;
}

/** Presses `control` and returns the tab that it opens. */
export async function openNewTab(page, control) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
  return tab;
}

export async function researchPerson(page, name) {
  await openPerson(page, name);
  await getButton(page, 'Research this person').click();
}

/** Connects the stand-in's account from the Research tab of a signed-in user. */
export async function connectRecordsAccount(page) {
  const tab = await openNewTab(page, getButton(page, 'Connect my account'));
  await getField(tab, 'Username').fill(RECORDS_LOGIN.username);
  await getField(tab, 'Password').fill(RECORDS_LOGIN.password);
  await Promise.all([tab.waitForEvent('close'), getButton(tab, 'Allow Kinbough').click()]);
  await getButton(page, 'Search Sample Records').waitFor();
}

/** Opens the sample family, signs in and connects the stand-in's account. Ends on the Research tab. */
export async function startConnected(page) {
  const { email } = await createAccount(page);
  await openSampleTree(page);
  await openTab(page, 'Research');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, email);
  await connectRecordsAccount(page);
}

export async function openArthursMatch(page) {
  await researchPerson(page, 'Arthur Alder');
  await getButton(page, 'Search Sample Records').click();
  await page.getByRole('button', { name: 'Partner: Nora Quinlan' }).click();
}
