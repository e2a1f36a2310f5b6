import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the parts of the configuration that depend on the publisher's accounts to app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // The plugin uploads source maps, and fails a release build that has no Sentry credentials.
  const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [...(config.plugins ?? []), ...sentryPlugins],
  };
}
