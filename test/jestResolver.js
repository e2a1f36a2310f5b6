const path = require('node:path');

const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const DOMAIN_DIRECTORY = path.join('backend', 'src', 'domain');
const GESTURE_PACKAGE_PATTERN = /^react-native-(draggable-flatlist|gesture-handler)/;

/** Resolves modules as Metro does for the phone. */
module.exports = function resolveModule(request, options) {
  const overrides = {
    defaultResolver: (nestedRequest, nestedOptions) =>
      resolveReactNative(nestedRequest, {
        ...nestedOptions,
        defaultResolver: options.defaultResolver,
      }),
  };
  // `@domain/*` files share the app's copies of zod, dayjs and uuid.
  if (options.basedir.includes(DOMAIN_DIRECTORY) && !request.startsWith('.')) {
    overrides.basedir = options.rootDir;
  }
  // Worklets are compiled from these packages' sources, which the `react-native` field names.
  if (GESTURE_PACKAGE_PATTERN.test(request)) {
    overrides.packageFilter = (manifest) => ({
      ...manifest,
      main: manifest['react-native'] ?? manifest.main,
    });
  }
  return resolveWorklets(request, { ...options, ...overrides });
};
