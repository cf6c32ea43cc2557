const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("wasm");

// Public settings are written into the modules that read them, so a cached module is only good for the same settings.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_(?!PROJECT_ROOT)/.test(name))
);

// These folders have installs or output of their own, and none of it belongs in the app.
for (const folder of ["bench", "functions", ".build", "dist"]) {
  const prefix = path.join(__dirname, folder, path.sep);
  config.resolver.blockList.push(new RegExp(`^${prefix.replace(/\W/g, "\\$&")}`));
}

// CORKBELL_ADAPTERS names a module that takes the place of the one that picks the adapters.
const adapters = process.env.CORKBELL_ADAPTERS;
if (adapters) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === "@/libs/adapters/picked" ? path.resolve(__dirname, adapters) : name, platform);
}

module.exports = config;
