import appJson from '../../app.json';

/** Expo resolves the relative paths of app.json against this directory. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `../.${value}` : value;
}

const config = JSON.parse(JSON.stringify(appJson.expo), rebasePath);

// Its own identifiers let the development build be installed beside a release.
export default {
  ...config,
  name: `${config.name} Dev`,
  scheme: `${config.scheme}-dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
