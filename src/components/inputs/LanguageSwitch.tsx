import type { Language } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { SegmentedControl } from './SegmentedControl';

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageSwitch(props: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation();
  return <SegmentedControl {...props} label={t('common.language')} options={LANGUAGE_OPTIONS} />;
}
