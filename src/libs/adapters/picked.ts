// The setting CORKBELL_ADAPTERS makes the bundler put another module in the place of this one.
export { deviceAdapters as pickAdapters } from "./device";
