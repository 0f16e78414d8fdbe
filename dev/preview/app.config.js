import appJson from '../../app.json';

const { name, slug, scheme, version, userInterfaceStyle } = appJson.expo;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
