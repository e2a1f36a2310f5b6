import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  InitialsAvatar,
  LanguageSwitch,
  ListRow,
  ScreenLayout,
} from '../../components';
import { useBusiness, useLanguage, useMember } from '../../hooks';
import { RequestSettingsRow } from '../customerPage/RequestSettingsRow';
import { AboutCard } from './AboutCard';
import { AccountActions } from './AccountActions';
import { InvitationNotice } from './InvitationNotice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const member = useMember();
  const { language, setLanguage } = useLanguage();

  return (
    <ScreenLayout title={t('settings.title')}>
      <CardContainer>
        <ListRow
          leading={<InitialsAvatar name={business.name} size={56} />}
          title={business.name}
          subtitle={`${t(`common.roles.${member.role}`)} · ${member.phone}`}
        />
      </CardContainer>
      <InvitationNotice />
      <CardContainer title={t('common.language')}>
        <LanguageSwitch value={language} onChange={setLanguage} />
      </CardContainer>
      <CardContainer>
        {member.role === 'owner' && (
          <ListRow
            icon="storefront-outline"
            title={t('settings.businessDetails')}
            subtitle={t('settings.businessDetailsHint', { prefix: business.invoicePrefix })}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        )}
        {member.role === 'owner' && <RequestSettingsRow />}
        <ListRow
          icon="sync-outline"
          title={t('settings.syncIssues')}
          subtitle={t('settings.syncIssuesHint')}
          onPress={() => navigation.navigate('SyncIssues')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('settings.phones.title')}
          onPress={() => navigation.navigate('SignedInPhones')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('settings.number.title')}
          onPress={() => navigation.navigate('ChangeNumber')}
        />
      </CardContainer>
      <AboutCard />
      <AccountActions />
    </ScreenLayout>
  );
}
