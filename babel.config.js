/** zip.js calls import() for features that the app does not use. Hermes refuses one, and the other would split its chunk. */
const dropZipImports = () => ({
  visitor: {
    Import(path, { filename }) {
      if (filename.includes("@zip.js")) path.parentPath.replaceWithSourceString("null");
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [dropZipImports],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
