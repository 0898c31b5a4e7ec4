module.exports = (api) => ({
  // zustand's middleware uses `import.meta`, which would blank the web page.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // jest cannot run `import()`.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
