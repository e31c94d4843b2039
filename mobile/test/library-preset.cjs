// Only the parts of a library that a test reaches are compiled and loaded. None runs on a UI thread.
module.exports = () => ({
  presets: [['babel-preset-expo', { lazyImports: () => true, worklets: false }]],
});
