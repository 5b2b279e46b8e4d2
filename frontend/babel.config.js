module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which the lazy screens' import() has to become require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
