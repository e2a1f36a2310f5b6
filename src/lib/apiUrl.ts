/** Validates the configured server address. Release builds send tokens over HTTPS only. */
export function parseApiUrl(value: string | undefined, isDevelopmentBuild: boolean): string {
  const pattern = isDevelopmentBuild ? /^https?:\/\/[^\s/]\S*$/ : /^https:\/\/[^\s/]\S*$/;
  if (!value || !pattern.test(value)) {
    const schemes = isDevelopmentBuild ? 'http or https' : 'https';
    throw new Error(`EXPO_PUBLIC_API_URL (${value ?? 'unset'}) must be an ${schemes} URL`);
  }
  return value.replace(/\/+$/, '');
}
