import type { MemberRole } from '@domain/enums';
import { invitationInputSchema } from '@domain/member';
import {
  addPrerequisites,
  isPermissionImplied,
  PERMISSIONS,
  revokePermission,
  type Permission,
} from '@domain/permissions';
import type { Route } from '@domain/route';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  FormChoiceField,
  FormTextField,
  SwitchRow,
  Typography,
  useFormField,
  type FieldBinding,
} from '../../components';

export function MemberNameField<Values extends FieldValues>(
  props: FieldBinding<Values>,
): ReactElement {
  const { t } = useTranslation();
  return <FormTextField {...props} isOptional label={t('common.name')} autoCapitalize="words" />;
}

export function RoleField<Values extends FieldValues>(
  props: FieldBinding<Values> & { onValueChange?: (role: MemberRole) => void },
): ReactElement {
  const { t } = useTranslation();
  const options = invitationInputSchema.shape.role.options.map((value) => ({
    value,
    label: t(`common.roles.${value}`),
  }));
  return (
    <FormChoiceField
      {...props}
      label={t('team.role')}
      hint={t('team.roleHint')}
      options={options}
    />
  );
}

export function RouteAccessField<Values extends FieldValues>({
  routes,
  ...binding
}: FieldBinding<Values> & { routes: readonly Route[] }): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(binding);
  const routeIds: string[] = value;
  if (routes.length === 0) return null;
  return (
    <CardContainer title={t('routes.title')}>
      <Typography variant="caption" color="textSecondary">
        {t('team.routesHint')}
      </Typography>
      {routes.map((route) => (
        <SwitchRow
          key={route.id}
          label={route.name}
          value={routeIds.includes(route.id)}
          onChange={(isGranted) =>
            onChange(isGranted ? [...routeIds, route.id] : routeIds.filter((id) => id !== route.id))
          }
        />
      ))}
    </CardContainer>
  );
}

export function PermissionsField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(binding);
  const perms: Permission[] = value;
  return (
    <CardContainer title={t('team.permissionsTitle')}>
      {PERMISSIONS.map((permission) => (
        <SwitchRow
          key={permission}
          label={t(`team.permissions.${permission}`)}
          value={perms.includes(permission) || isPermissionImplied(perms, permission)}
          disabled={isPermissionImplied(perms, permission)}
          onChange={(isGranted) =>
            onChange(
              isGranted
                ? addPrerequisites([...perms, permission])
                : revokePermission(perms, permission),
            )
          }
        />
      ))}
    </CardContainer>
  );
}
