import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_800ExtraBold } from '@expo-google-fonts/mukta/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { darkPalette, lightPalette, theme } from '../../constants/theme';
import { PaletteContext, TranslateProvider } from '../../hooks';
import { i18n } from '../../i18n/i18n';

const FONT_SOURCES = {
  [theme.fontFamilies.regular]: Mukta_400Regular,
  [theme.fontFamilies.semiBold]: Mukta_600SemiBold,
  [theme.fontFamilies.extraBold]: Mukta_800ExtraBold,
  ...Ionicons.font,
};

/** Supplies everything the shared components depend on. */
export function UiProvider({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  // After a fontError the app still opens, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="auto" />
            <TranslateProvider>
              <PaletteContext value={palette}>
                <OverlayProvider>
                  <ToastProvider>{children}</ToastProvider>
                </OverlayProvider>
              </PaletteContext>
            </TranslateProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
