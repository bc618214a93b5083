module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where a native `import()` is unavailable.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
