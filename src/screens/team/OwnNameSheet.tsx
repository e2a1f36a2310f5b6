import { invitationInputSchema } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMember } from '../../api/members';
import { FormSheet, FormTextField } from '../../components';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useMember } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';

const nameFormSchema = invitationInputSchema.pick({ name: true });

export function OwnNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useMember();
  const sendUpdate = useServerMutation(updateMember);
  const form = useZodForm(nameFormSchema, { name });
  return (
    <FormSheet
      title={t('common.roles.owner')}
      form={form}
      onSubmit={(values) => sendUpdate({ id, ...values })}
      onClose={onClose}
    >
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
