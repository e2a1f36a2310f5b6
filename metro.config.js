const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// `@domain/*` files must resolve zod and dayjs from the app's packages, or both are bundled twice.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]backend[\\/](node_modules|dist)([\\/].*)?$/,
].flat();

// expo-sqlite loads a WebAssembly build in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
