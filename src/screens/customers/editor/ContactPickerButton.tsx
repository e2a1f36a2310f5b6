import { parsePhone } from '@domain/typedInput';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, InlineNotice, SelectSheet } from '../../../components';
import { useAsyncAction } from '../../../hooks';
import { useDevice } from '../../../lib/DeviceContext';

interface ContactPickerButtonProps {
  onPick: (field: 'name' | 'phone', value: string | null) => void;
}

export function ContactPickerButton({ onPick }: ContactPickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { run, error } = useAsyncAction();
  const [isDenied, setIsDenied] = useState(false);
  const [phoneChoices, setPhoneChoices] = useState<string[]>([]);

  async function pickContact(): Promise<void> {
    const contact = await device.pickContact();
    setIsDenied(contact === 'denied');
    if (contact === null || contact === 'denied') return;
    const phones = [...new Set(contact.phoneNumbers.flatMap((text) => parsePhone(text) ?? []))];
    if (contact.name) onPick('name', contact.name);
    onPick('phone', phones[0] ?? null);
    setPhoneChoices(phones);
  }

  return (
    <>
      <Button
        variant="outline"
        size="compact"
        icon="person-add-outline"
        label={t('customerEditor.pickContact')}
        onPress={() => void run(pickContact)}
      />
      <ErrorNotice error={error} />
      {isDenied && (
        <InlineNotice
          tone="warning"
          message={t('customerEditor.contactsDenied')}
          action={{
            label: t('customerEditor.openSettings'),
            onPress: () => void run(() => device.openAppSettings()),
          }}
        />
      )}
      {phoneChoices.length > 1 && (
        <SelectSheet
          title={t('customerEditor.choosePhone')}
          options={phoneChoices.map((phone) => ({ value: phone, label: phone }))}
          value={phoneChoices[0]}
          onSelect={(phone) => onPick('phone', phone)}
          onClose={() => setPhoneChoices([])}
        />
      )}
    </>
  );
}
