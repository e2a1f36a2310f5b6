import { businessInputSchema, REQUEST_MODES } from '@domain/business';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormSheet, ListRow, useZodForm } from '../../components';
import { useBusiness } from '../../hooks';
import { useUpdateBusiness } from '../../hooks/queries/business';

const CUTOFF_TIMES = ['12:00', '16:00', '18:00', '19:00', '20:00', '21:00', '22:00', '23:00'];

const settingsSchema = businessInputSchema.pick({ requestMode: true, requestCutoffTime: true });

function RequestSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { requestMode, requestCutoffTime } = useBusiness();
  const sendUpdate = useUpdateBusiness();
  const form = useZodForm(settingsSchema, { requestMode, requestCutoffTime });
  const times = [...new Set([...CUTOFF_TIMES, requestCutoffTime])].sort();
  return (
    <FormSheet
      title={t('customerPage.settings.title')}
      form={form}
      onSubmit={sendUpdate}
      onClose={onClose}
    >
      <FormChoiceField
        control={form.control}
        name="requestMode"
        label={t('customerPage.settings.mode')}
        options={REQUEST_MODES.map((value) => ({
          value,
          label: t(`customerPage.settings.modes.${value}`),
        }))}
      />
      <FormChoiceField
        control={form.control}
        name="requestCutoffTime"
        label={t('customerPage.settings.cutoff')}
        hint={t('customerPage.settings.cutoffHint')}
        options={times.map((value) => ({ value, label: value }))}
      />
    </FormSheet>
  );
}

export function RequestSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { requestMode } = useBusiness();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="hand-left-outline"
        title={t('customerPage.settings.title')}
        subtitle={t(`customerPage.settings.modes.${requestMode}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RequestSettingsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
