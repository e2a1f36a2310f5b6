import type { TFunction } from 'i18next';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const TranslateContext = createContext<TFunction | null>(null);

export function TranslateProvider({ children }: PropsWithChildren): ReactElement {
  return <TranslateContext value={useTranslation().t}>{children}</TranslateContext>;
}

/**
 * The `t` of `useTranslation`, for lists and their screens. Each mounted `useTranslation` copies the
 * i18next instance and subscribes to it, which costs more than rendering a view.
 */
export function useTranslate(): TFunction {
  const t = useContext(TranslateContext);
  if (!t) throw new Error('useTranslate was called outside TranslateProvider');
  return t;
}
