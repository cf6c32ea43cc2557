/** zip.js calls import() for features that the app does not use. Hermes refuses one, and the other would split its chunk. */
const dropZipImports = () => ({
  visitor: {
    Import(path, { filename }) {
      if (filename.includes("@zip.js")) path.parentPath.replaceWithSourceString("null");
    },
  },
});

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    // A browser runs worklets as plain functions, and needs no second copy of their code.
    plugins: [dropZipImports, ["react-native-worklets/plugin", { omitNativeOnlyData: web, substituteWebPlatformChecks: web }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
