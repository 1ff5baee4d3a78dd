import { afterEach, expect, it, vi } from 'vitest';

async function loadConfig(backendUrl) {
  vi.stubEnv('BACKEND_URL', backendUrl);
  vi.resetModules();
  return (await import('./app.config')).default;
}

afterEach(() => vi.unstubAllEnvs());

it("associates the iOS app with the backend's host", async () => {
  const { ios } = await loadConfig('https://kinbough.example.org/');
  expect(ios.associatedDomains).toEqual(['applinks:kinbough.example.org']);
});

it('claims only the sign-in and invitation paths on Android', async () => {
  const { android } = await loadConfig('https://kinbough.example.org');
  expect(android.intentFilters).toMatchObject([
    {
      autoVerify: true,
      data: [
        { scheme: 'https', host: 'kinbough.example.org', path: '/sign-in/link' },
        { scheme: 'https', host: 'kinbough.example.org', path: '/invitations' },
      ],
    },
  ]);
});

it.each([undefined, 'http://localhost:3000', 'https://kinbough.example.org:8443'])(
  'claims no domain when BACKEND_URL is %s',
  async (backendUrl) => {
    const { ios, android } = await loadConfig(backendUrl);
    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
  },
);
