import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, ScreenLayout } from '../../components';
import { useBusiness, useMember } from '../../hooks';
import { listMenuSections } from './menuSections';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const sections = listMenuSections(useMember());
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
