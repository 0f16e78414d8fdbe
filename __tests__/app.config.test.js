import createReleaseConfig from '../app.config';
import appJson from '../app.json';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'kenlet.example',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'kenlet',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/1',
};

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(SETTINGS))('a release without %s fails with that name', (name) => {
  jest.replaceProperty(process, 'env', { ...SETTINGS, [name]: ' ' });

  expect(() => createReleaseConfig({ config: appJson.expo })).toThrow(`configuration: ${name}.`);
});

test('a release with every setting has the configuration of app.json', () => {
  jest.replaceProperty(process, 'env', SETTINGS);

  expect(createReleaseConfig({ config: appJson.expo }).name).toBe('Kenlet');
});
