import { hasPermission } from '@domain/permissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, StatusTag } from '../../components';
import { useMember } from '../../hooks';
import type { SetupProgress } from '../../hooks/queries/today';

const STEPS = [
  {
    name: 'product',
    progressKey: 'hasProduct',
    icon: 'pricetag-outline',
    permission: 'manage_catalogue',
    screen: 'ProductEditor',
  },
  {
    name: 'route',
    progressKey: 'hasRoute',
    icon: 'bicycle-outline',
    permission: 'manage_routes',
    screen: 'RouteEditor',
  },
  {
    name: 'customer',
    progressKey: 'hasCustomer',
    icon: 'person-add-outline',
    permission: 'manage_customers',
    screen: 'CustomerEditor',
  },
] as const;

export function SetupPrompts({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();

  return (
    <CardContainer title={t('today.setup.title')}>
      {STEPS.map(({ name, progressKey, icon, permission, screen }) => {
        const isAllowed = hasPermission(member, permission);
        return (
          <ListRow
            key={name}
            icon={icon}
            title={t(`today.setup.${name}.title`)}
            subtitle={isAllowed ? t(`today.setup.${name}.hint`) : t('today.setup.askOwner')}
            trailing={
              progress[progressKey] ? (
                <StatusTag label={t('common.done')} tone="success" icon="checkmark" />
              ) : undefined
            }
            onPress={isAllowed ? () => navigation.navigate(screen) : undefined}
          />
        );
      })}
    </CardContainer>
  );
}
