import { invitationInputSchema } from '@domain/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormTextField, useZodForm } from '../../components';
import { useMember } from '../../hooks';
import { useUpdateMember } from '../../hooks/queries/team';

const nameFormSchema = invitationInputSchema.pick({ name: true });

export function OwnNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useMember();
  const sendUpdate = useUpdateMember(id);
  const form = useZodForm(nameFormSchema, { name });
  return (
    <FormSheet title={t('common.roles.owner')} form={form} onSubmit={sendUpdate} onClose={onClose}>
      <FormTextField
        isOptional
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
