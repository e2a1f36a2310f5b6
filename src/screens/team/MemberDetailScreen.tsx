import { invitationInputSchema, memberSchema } from '@domain/member';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';
import { pickChangedFields } from '@domain/writes';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  EmptyListMessage,
  FormScreen,
  QueryFallback,
  RemovalButton,
  ScreenLayout,
  useFormExit,
  useZodForm,
} from '../../components';
import { useMember } from '../../hooks';
import { useRoutes } from '../../hooks/queries/routes';
import {
  useRemoveMember,
  useTeamMembers,
  useUpdateMember,
  type TeamMember,
} from '../../hooks/queries/team';
import { getMemberName } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { InvitationStatus, MemberAccountActions } from './MemberAccountActions';
import { MemberNameField, PermissionsField, RoleField, RouteAccessField } from './memberFields';

const memberFormSchema = invitationInputSchema
  .omit({ phone: true })
  .extend({ perms: memberSchema.shape.perms });

function MemberForm({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const routes = useRoutes().data ?? [];
  const sendUpdate = useUpdateMember(member.id);
  const sendRemoval = useRemoveMember(member.id);
  const { name, perms, routeIds } = member;
  const form = useZodForm(memberFormSchema, {
    name,
    perms,
    routeIds,
    role: member.role === 'manager' ? 'manager' : 'staff',
  });
  const { control } = form;

  async function submitMember(values: z.infer<typeof memberFormSchema>): Promise<void> {
    // `perms` is always sent: without it, a new role would reset the flags shown on screen.
    await sendUpdate({
      ...pickChangedFields(values, form.formState.defaultValues),
      perms: values.perms,
    });
    exitForm();
  }

  async function removeAndLeave(): Promise<void> {
    form.reset();
    await sendRemoval();
    exitForm(t('team.removed'));
  }

  return (
    <FormScreen
      title={getMemberName(member)}
      subtitle={name === null ? undefined : member.phone}
      form={form}
      onSubmit={submitMember}
    >
      <InvitationStatus member={member} />
      <MemberNameField control={control} name="name" />
      <RoleField
        control={control}
        name="role"
        onValueChange={(role) =>
          form.setValue('perms', [...DEFAULT_PERMISSIONS[role]], { shouldDirty: true })
        }
      />
      <RouteAccessField control={control} name="routeIds" routes={routes} />
      <PermissionsField control={control} name="perms" />
      {member.status === 'active' && <MemberAccountActions member={member} />}
      <RemovalButton
        icon="person-remove-outline"
        label={t('team.removeMember')}
        message={t('team.removeMessage', { name: getMemberName(member) })}
        confirmLabel={t('common.remove')}
        onConfirm={removeAndLeave}
      />
    </FormScreen>
  );
}

export function MemberDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const query = useTeamMembers();
  const member = query.data?.find(({ id }) => id === route.params.memberId);

  // After handing the business over, the user can no longer manage the team.
  const isOwner = useMember().role === 'owner';
  useEffect(() => {
    if (!isOwner) navigation.popToTop();
  }, [isOwner, navigation]);

  if (!isOwner) return null;
  if (member) return <MemberForm member={member} />;
  return (
    <ScreenLayout title={t('team.title')}>
      {query.data ? (
        <EmptyListMessage icon="person-remove-outline" title={t('team.removed')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
