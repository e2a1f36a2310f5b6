import { invitationInputSchema } from '@domain/member';
import type { Route } from '@domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormSheet, useZodForm } from '../../components';
import { useInviteMember } from '../../hooks/queries/team';
import { MemberNameField, RoleField, RouteAccessField } from './memberFields';

export function InvitationSheet({
  routes,
  onClose,
}: {
  routes: readonly Route[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const sendInvitation = useInviteMember();
  const form = useZodForm(invitationInputSchema, {
    phone: '',
    name: null,
    role: 'staff',
    routeIds: [],
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('team.inviteMember')}
      submitLabel={t('team.invite')}
      form={form}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <FormPhoneField
        control={control}
        name="phone"
        label={t('common.phone')}
        hint={t('team.phoneHint')}
      />
      <MemberNameField control={control} name="name" />
      <RoleField control={control} name="role" />
      <RouteAccessField control={control} name="routeIds" routes={routes} />
    </FormSheet>
  );
}
