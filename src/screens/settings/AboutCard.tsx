import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, CardContainer, ListRow, QueryContent, useOpenUrl } from '../../components';
import { useOperator, usePrivacyPolicyUrl } from '../../hooks/queries/account';
import { useDevice } from '../../lib/DeviceContext';

function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const query = useOperator();
  return (
    <BottomSheet title={t('settings.help')} subtitle={query.data?.name} onClose={onClose}>
      <QueryContent query={query}>
        {({ email, phone }) => (
          <>
            {phone !== null && (
              <ListRow icon="call-outline" title={phone} onPress={() => openUrl(`tel:${phone}`)} />
            )}
            <ListRow icon="mail-outline" title={email} onPress={() => openUrl(`mailto:${email}`)} />
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const privacyPolicyUrl = usePrivacyPolicyUrl();
  const version = useDevice().appVersion;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <CardContainer>
      <ListRow
        icon="help-circle-outline"
        title={t('settings.help')}
        subtitle={t('settings.version', { version })}
        onPress={() => setIsHelpOpen(true)}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.privacyPolicy')}
        onPress={() => openUrl(privacyPolicyUrl)}
      />
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </CardContainer>
  );
}
