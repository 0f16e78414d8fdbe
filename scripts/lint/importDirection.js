/** A layer may import only the layers after it. */
export const APP_LAYERS = [
  'app',
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'utils',
  'constants',
  'locales',
  'functions/shared',
];

const DEV_DIRECTORIES = ['dev', '__tests__', 'e2e', 'benchmarks', 'scripts'];
const UI_LAYERS = APP_LAYERS.slice(0, APP_LAYERS.indexOf('utils'));

const layerZones = APP_LAYERS.map((layer, index) => ({
  target: layer,
  from: [...APP_LAYERS.slice(0, index), 'services'],
  message: 'Imports point down the layers in docs/architecture.md.',
}));

export const IMPORT_ZONES = [
  ...layerZones,
  { target: 'services', from: UI_LAYERS, message: 'An adapter knows no screen and no store.' },
  {
    target: [...APP_LAYERS, 'services', 'index.js', 'AppRoot.js'],
    from: 'functions',
    except: ['./shared'],
    message: 'The app imports only functions/shared from the server.',
  },
  {
    target: 'functions',
    from: [...APP_LAYERS.slice(0, -1), 'services'],
    message: 'A deploy uploads functions/ alone.',
  },
  {
    target: [...APP_LAYERS, 'services', 'functions', 'index.js', 'AppRoot.js'],
    from: DEV_DIRECTORIES,
    message: 'Release code imports no dev or test module.',
  },
];
