module.exports = {
  presets: ['babel-preset-expo'],
  // Metro compiles `import()` itself. Jest runs CommonJS and needs it rewritten to `require()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
