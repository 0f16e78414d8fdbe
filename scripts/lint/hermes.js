const message = 'Hermes does not have it.';

const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'];
const MISSING_STATICS = {
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Promise: ['withResolvers', 'try'],
  AbortSignal: ['any', 'timeout'],
  StyleSheet: ['absoluteFillObject'],
};

export const HERMES_GLOBALS = [
  'WebAssembly',
  'crypto',
  'Buffer',
  'document',
  'localStorage',
  'DOMException',
].map((name) => ({
  name,
  message,
}));

export const HERMES_PROPERTIES = [
  ...MISSING_METHODS.map((property) => ({ property, message })),
  ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message })),
  ),
];
