module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads CommonJS modules, in which import() is unavailable.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
