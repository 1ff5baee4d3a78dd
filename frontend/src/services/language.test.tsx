import { beforeEach, expect, it, jest } from '@jest/globals';
import { i18n } from '@/i18n';
import * as resources from '@/i18n/resources';
import { useOverlays } from '@/state/overlays';
import { updateSettings } from '@/state/settings';
import { applyPreferredLanguage } from './language';

beforeEach(() => i18n.changeLanguage('en'));

it('loads the preferred language and no other', async () => {
  updateSettings({ language: 'de' });
  await applyPreferredLanguage();
  expect(i18n.t('common:save')).toBe('Speichern');
  expect(i18n.hasResourceBundle('it', 'common')).toBe(false);
});

it('ignores a language that was deselected while it loaded', async () => {
  updateSettings({ language: 'fr' });
  const pendingSwitch = applyPreferredLanguage();
  updateSettings({ language: 'en' });
  await pendingSwitch;
  expect(i18n.language).toBe('en');
});

it('shows a failed load and keeps the current language', async () => {
  jest.spyOn(resources, 'loadTexts').mockRejectedValueOnce(new Error('Network request failed'));
  updateSettings({ language: 'es' });
  await applyPreferredLanguage();
  expect(i18n.language).toBe('en');
  expect(useOverlays.getState().dialogs[0].message).toContain(
    'This language could not be downloaded',
  );
});
