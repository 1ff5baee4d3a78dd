import AxeBuilder from '@axe-core/playwright';
import { getScreenPaths, SIGN_IN_PATHS } from '../support/screen-paths';
import { getButton } from './support/app';
import { expect, moveTreeToCloud, signIn, test } from './support/cloud';
import { connectRecordsAccount } from './support/research';
import { openPath, restoreScreenTree } from './support/screens';

const PAGE_COLORS = { light: 'rgb(247, 244, 236)', dark: 'rgb(10, 22, 40)' };

async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The app sets the body's inline colour once it has rendered the theme.
  await page.waitForFunction(
    (color) => document.body.style.backgroundColor === color,
    PAGE_COLORS[colorScheme],
  );
}

async function listSeriousFindings(page, colorScheme, ruleIds) {
  await applyColorScheme(page, colorScheme);
  // The legacy mode saves a blank page for each run, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ nodes }) =>
      nodes.map(({ html, failureSummary }) => `${colorScheme}: ${failureSummary} ${html}`),
    );
}

/** Returns the names of the controls that are less than 44 points wide or high. */
function listSmallTargets(page) {
  // One script finds and measures them, because a row that remounts in between would measure 0.
  return page.evaluate(() =>
    [...document.querySelectorAll('a, button, input, textarea, [tabindex="0"]')]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && offsetHeight > 0)
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(({ ariaLabel, textContent }) => `small target: ${ariaLabel ?? textContent}`),
  );
}

/** The themes differ only in colour, so the dark one gets only the contrast rule. */
async function expectAccessibleScreen(page, name) {
  const findings = [
    ...(await listSmallTargets(page)),
    ...(await listSeriousFindings(page, 'light')),
    ...(await listSeriousFindings(page, 'dark', ['color-contrast'])),
  ];
  expect.soft(findings, name).toEqual([]);
}

async function expectAccessibleScreens(page, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await expect(getButton(page, 'Help'), name).toBeVisible();
    await expectAccessibleScreen(page, name);
  }
}

test('Welcome and the sign-in screens have no small target or serious axe finding', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Use offline only').waitFor();
  await expectAccessibleScreen(page, 'Welcome');
  await expectAccessibleScreens(page, SIGN_IN_PATHS);
});

test('the screens of a signed-in user have no small target or serious axe finding', async ({
  page,
}) => {
  test.slow();
  await signIn(page);
  const paths = getScreenPaths(await restoreScreenTree(page));
  await openPath(page, paths.Research);
  await connectRecordsAccount(page);
  await moveTreeToCloud(page);
  await expectAccessibleScreens(page, paths);
});
