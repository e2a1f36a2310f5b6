import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, ScreenLayout } from '../../components';
import { useBusiness, useMember } from '../../hooks';
import { useStoredMembers } from '../../hooks/queries/members';
import { listMenuSections } from './menuSections';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { data: members = [] } = useStoredMembers();
  const sections = listMenuSections(useMember(), { hasTeam: members.length > 1 });
  return (
    <ScreenLayout title={t('more.title')} subtitle={business.name}>
      {sections.map(({ titleKey, entries }) => (
        <CardContainer key={titleKey} title={t(titleKey)}>
          {entries.map(({ screen, labelKey, icon }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(labelKey)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </CardContainer>
      ))}
    </ScreenLayout>
  );
}
