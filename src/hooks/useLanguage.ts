import type { Language } from '@domain/enums';
import { useEffect, useRef } from 'react';

import { updateAccountLanguage } from '../api/onboarding';
import { saveLanguage } from '../services/session/language';
import { useAppSelector, useRuntime } from './useRuntime';
import { useSessionAction } from './useSession';

interface LanguageSetting {
  language: Language;
  setLanguage(language: Language): Promise<void>;
}

export function useLanguage(): LanguageSetting {
  const language = useAppSelector(({ settings }) => settings.language);
  return { language, setLanguage: useSessionAction(saveLanguage) };
}

/** The server writes pushes in this language. After a failure, the next pull triggers a retry. */
export function useAccountLanguageSync(): void {
  const { api } = useRuntime();
  const { language } = useLanguage();
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  const sentLanguageRef = useRef<Language | null>(null);

  useEffect(() => {
    if (lastSyncedAt === null || sentLanguageRef.current === language) return;
    sentLanguageRef.current = language;
    updateAccountLanguage(api, language).catch(() => {
      sentLanguageRef.current = null;
    });
  }, [api, language, lastSyncedAt]);
}
