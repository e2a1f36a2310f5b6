import { buildCallUrl } from '@domain/phoneLinks';
import { useTranslation } from 'react-i18next';

import { useOpenUrl, type MenuAction } from '../../components';

/** Returns false for a null `phone`, which `ActionMenuSheet` omits. */
export function useCallAction(phone: string | null): MenuAction | false {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    phone !== null && {
      icon: 'call-outline',
      label: t('common.call'),
      onPress: () => openUrl(buildCallUrl(phone)),
    }
  );
}
