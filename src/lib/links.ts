import { Linking } from 'react-native';

/** Skips `canOpenURL`, which is false for any scheme that the manifest does not declare. */
export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}
