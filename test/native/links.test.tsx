import { describe, expect, it, jest } from '@jest/globals';
import { sealLinkRing } from '@kinbough/core/crypto/key-ring';
import { LIST_INVITES } from '@kinbough/core/protocol/sharing';
import { getHomePerson } from '@kinbough/core/store/tree-reader';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { createLinkingOptions } from '../../frontend/app/linking';
import { createCloudDevice, EMAIL, SERVER_URL, UNLOCKED_ACCOUNT } from './cloud-device';
import { launchApp, renderApp } from './render-app';

const INVITE_SECRET = new Uint8Array(32).fill(0xab);
const INVITATION_URL = `${SERVER_URL}/invitations#secret=${'ab'.repeat(32)}`;
const SIGN_IN_URL = `${SERVER_URL}/sign-in/link#email=${encodeURIComponent(EMAIL)}&code=12345678`;
const SIGN_IN_MESSAGE = `This link signs you in as ${EMAIL}.`;

const findText = (text) => screen.findByText(text, {}, { timeout: 30_000 });

/** Replaces `emitter.addEventListener`, and returns the live set of its listeners. */
function collectListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const linkListeners = collectListeners(Linking);
const backListeners = collectListeners(BackHandler);

function openLink(url) {
  act(() => linkListeners.forEach((listener) => listener({ url })));
}

function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}

/** Returns a phone with an invitation whose tree name only `INVITE_SECRET` decrypts. */
async function createInvitedDevice() {
  const device = await createCloudDevice(UNLOCKED_ACCOUNT);
  const ring = { treeId: 'tree-1', treeName: 'Costa family', keys: {}, currentKeyId: 'key-1' };
  const linkRing = await sealLinkRing(device.platform.cipher, ring, INVITE_SECRET);
  device.replies.set(LIST_INVITES, [
    { inviteId: '1', treeId: ring.treeId, role: 'editor', ownerEmail: 'rui@example.com', linkRing },
  ]);
  return device;
}

describe('a sign-in link', () => {
  it.each([SIGN_IN_URL, SIGN_IN_URL.replace(SERVER_URL, 'kinbough:/')])(
    'starts the app from %s',
    async (url) => {
      launchApp((await createCloudDevice()).platform, url);
      expect(await findText(SIGN_IN_MESSAGE)).toBeOnTheScreen();
    },
  );

  it('opens over an edited form and leaves it intact', async () => {
    const { platform, tree } = await createCloudDevice();
    renderApp(platform, `tree/${tree.id}/edit-source`);
    await findText('Save');
    fireEvent.changeText(screen.getByLabelText('Source title'), 'Parish register');

    openLink(SIGN_IN_URL);
    await findText(SIGN_IN_MESSAGE);
    pressHardwareBack();

    expect(screen.getByDisplayValue('Parish register')).toBeOnTheScreen();
  });
});

describe("an invitation link's secret", () => {
  it('decrypts the invitation when the link starts the app', async () => {
    launchApp((await createInvitedDevice()).platform, INVITATION_URL);
    expect(await findText('Costa family')).toBeOnTheScreen();
  });

  it('survives a restart by a sign-in link', async () => {
    const { platform } = await createInvitedDevice();
    launchApp(platform);
    await findText('The Alder family');
    openLink(INVITATION_URL);
    screen.unmount();

    launchApp(platform, SIGN_IN_URL);
    await findText(SIGN_IN_MESSAGE);
    openLink(`${SERVER_URL}/invitations`);

    expect(await findText('Costa family')).toBeOnTheScreen();
  });
});

describe('a screen that a link opened', () => {
  it.each([
    ['', ['Trees']],
    ['invitations#secret=ab', ['Trees', 'Invitations']],
    ['settings/delete-account', ['Trees', 'Settings', 'Account', 'DeleteAccount']],
    ['tree/t/people', ['Trees', 'TreeTabs']],
    ['tree/t/edit-place/p', ['Trees', 'TreeTabs', 'Places', 'Place', 'PlaceEditor']],
    ['tree/t/edit-place', ['Trees', 'TreeTabs', 'Places', 'PlaceEditor']],
  ])('at /%s has the stack %j', (path, expectedNames) => {
    const { getStateFromPath, config } = createLinkingOptions();
    expect(getStateFromPath(path, config).routes.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('can open a tab other than its parent', async () => {
    const { platform, tree } = await createCloudDevice();
    renderApp(platform, `tree/${tree.id}/person/${(await getHomePerson(tree)).id}`);
    fireEvent.press(await findText('Show in tree'));
    expect(screen.getByRole(/tab|button/, { name: /^Tree/, selected: true })).toBeOnTheScreen();
  });

  it("leads through its tab and the first tab to Trees with Android's back button", async () => {
    const { platform, tree } = await createCloudDevice();
    renderApp(platform, `tree/${tree.id}/trash`);
    await findText('Trash');
    for (const tabName of ['More', 'Tree']) {
      pressHardwareBack();
      expect(
        screen.getByRole(/tab|button/, { name: new RegExp(`^${tabName}`), selected: true }),
      ).toBeOnTheScreen();
    }
    pressHardwareBack();
    expect(await findText('New tree')).toBeOnTheScreen();
  });
});
