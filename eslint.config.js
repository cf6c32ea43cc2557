const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-plugin-prettier/recommended");
const unusedImports = require("eslint-plugin-unused-imports");
const globals = require("globals");

/** From the screens down to the rules. A layer imports only from itself and from the layers after it. */
const LAYERS = [["app"], ["providers"], ["components", "hooks"], ["store"], ["libs", "editor"], ["domain", "constants"]];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((folder) => `./src/${folder}`),
  from: LAYERS.slice(0, index + 1).flatMap((above) => above.map((folder) => `./src/${folder}`)),
  message: "Imports point one way: app → components, hooks → store → libs → domain.",
}));

const unshippedImports = {
  target: ["./src", "./functions/src"],
  from: ["./dev", "./test", "./bench"],
  message: "Fakes and samples are chosen by settings, never imported by shipped code.",
};

module.exports = defineConfig([
  globalIgnores(["dist", ".build", ".expo", "android", "ios", "functions/lib", "**/generated", "expo-env.d.ts"]),
  expo,
  prettier,
  {
    plugins: { "unused-imports": unusedImports },
    rules: {
      "unused-imports/no-unused-imports": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: [...upwardImports, unshippedImports] }],
      // The compiler and the bundler check these, without parsing every dependency again.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "functions/src/**/*.ts"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowWithName: "FeatureSlices" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo(-|/|$)|@expo|firebase|@reduxjs)", message: "The rules know no framework." }] },
      ],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
]);
