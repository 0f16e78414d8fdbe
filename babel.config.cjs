module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself; Jest's CommonJS runtime does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
