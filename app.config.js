const REQUIRED_SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_SENTRY_DSN',
];

/** The release configuration. `config` is app.json, which the dev entries extend as well. */
export default function createReleaseConfig({ config }) {
  const environment = process.env;
  const missingNames = REQUIRED_SETTING_NAMES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing release configuration: ${missingNames.join(', ')}. See .env.example.`);
  }
  return { ...config, plugins: [...config.plugins, '@sentry/react-native/expo'] };
}
