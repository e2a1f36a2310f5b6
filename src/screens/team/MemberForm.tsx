import { invitationInputSchema } from '@domain/accountInputs';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';
import { memberSchema } from '@domain/rows';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { removeMember, updateMember, type TeamMember } from '../../api/members';
import { Button, ConfirmationSheet, FormScreen, FormTextField } from '../../components';
import { listRoutes } from '../../db/queries/masterData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { pickChangedFields } from '../../services/inputs';
import { PermissionsField, RoleField, RouteAccessField } from './memberFields';
import { getMemberName } from './memberText';

const memberFormSchema = invitationInputSchema
  .omit({ phone: true })
  .extend({ perms: memberSchema.shape.perms });

export function MemberForm({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const routes = useLocalQuery(['routes'], listRoutes).data ?? [];
  const sendUpdate = useServerMutation(updateMember);
  const sendRemoval = useServerMutation(removeMember);
  const [isRemoving, setIsRemoving] = useState(false);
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
      id: member.id,
      perms: values.perms,
    });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  async function removeAndLeave(): Promise<void> {
    form.reset();
    await sendRemoval(member.id);
    showToast(t('team.removed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={getMemberName(member)}
      subtitle={name === null ? undefined : member.phone}
      form={form}
      onSubmit={submitMember}
    >
      <FormTextField
        isOptional
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <RoleField
        control={control}
        name="role"
        onValueChange={(role) =>
          form.setValue('perms', [...DEFAULT_PERMISSIONS[role]], { shouldDirty: true })
        }
      />
      <RouteAccessField control={control} name="routeIds" routes={routes} />
      <PermissionsField control={control} name="perms" />
      <Button
        variant="dangerGhost"
        icon="person-remove-outline"
        label={t('team.removeMember')}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <ConfirmationSheet
          isDestructive
          title={t('team.removeMember')}
          message={t('team.removeMessage', { name: getMemberName(member) })}
          confirmLabel={t('common.remove')}
          onConfirm={removeAndLeave}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
}
