import { createFakeServices } from '../../support/createFakeServices';
import { restartStores, startStores } from '../../support/startStores';

test.each([
  { deviceLanguages: ['es', 'en'], language: 'system', expected: 'es' },
  { deviceLanguages: ['fr', 'es'], language: 'system', expected: 'es' },
  { deviceLanguages: ['ja'], language: 'system', expected: 'en' },
  { deviceLanguages: ['es'], language: 'en', expected: 'en' },
])(
  'uses $expected for the setting $language on a phone in $deviceLanguages',
  async ({ deviceLanguages, language, expected }) => {
    const { stores } = await startStores(
      createFakeServices({ getDeviceLanguages: () => deviceLanguages }),
    );

    await stores.settings.updateSettings({ language });

    expect(stores.settings.getLanguage()).toBe(expected);
  },
);

test('keeps a setting across a restart', async () => {
  const app = await startStores();
  await app.stores.settings.updateSettings({ appearance: 'dark' });

  const { stores } = await restartStores(app);

  expect(stores.settings.getState().appearance).toBe('dark');
});
