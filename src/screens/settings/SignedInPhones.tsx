import { getBusinessDate } from '@domain/dates';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CardContainer,
  ConfirmationSheet,
  ListRow,
  QueryContent,
  ScreenLayout,
  StatusTag,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import {
  useClearNewSignIn,
  useSignedInPhones,
  useSignOutPhone,
  type SignedInPhone,
} from '../../hooks/queries/account';
import { useFormatPastTime } from '../syncIssues/useSyncTimes';

interface PhoneListProps {
  phones: readonly SignedInPhone[];
  /** Set when `phones` are another member's. */
  memberId?: string;
}

export function PhoneList({ phones, memberId }: PhoneListProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const formatPastTime = useFormatPastTime();
  const signOutPhone = useSignOutPhone(memberId);
  const [selectedPhone, setSelectedPhone] = useState<SignedInPhone | null>(null);
  const getName = ({ deviceName }: SignedInPhone): string =>
    deviceName ?? t('settings.phones.unnamed');

  function formatUsage({ lastUsedAt, signedInAt }: SignedInPhone): string {
    const lines = [t('settings.phones.lastUsed', { date: formatPastTime(lastUsedAt) })];
    if (signedInAt)
      lines.push(
        t('settings.phones.signedIn', { date: formatFullDate(getBusinessDate(signedInAt)) }),
      );
    return lines.join('\n');
  }

  return (
    <>
      {phones.length === 0 && (
        <Typography color="textSecondary">{t('settings.phones.none')}</Typography>
      )}
      {phones.map((phone) => (
        <ListRow
          key={phone.id}
          icon="phone-portrait-outline"
          title={getName(phone)}
          subtitle={formatUsage(phone)}
          trailing={
            phone.isCurrent ? (
              <StatusTag tone="success" label={t('settings.phones.current')} />
            ) : (
              <Button
                variant="dangerGhost"
                size="compact"
                label={t('settings.signOut')}
                onPress={() => setSelectedPhone(phone)}
              />
            )
          }
        />
      ))}
      {selectedPhone && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.phones.signOutTitle', { name: getName(selectedPhone) })}
          message={t('settings.phones.signOutMessage')}
          confirmLabel={t('settings.phones.signOut')}
          onConfirm={() => signOutPhone(selectedPhone.id)}
          onClose={() => setSelectedPhone(null)}
        />
      )}
    </>
  );
}

export function SignedInPhonesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSignedInPhones();
  return (
    <ScreenLayout title={t('settings.phones.title')}>
      <Typography color="textSecondary">{t('settings.phones.advice')}</Typography>
      <QueryContent query={query}>
        {(phones) => (
          <CardContainer>
            <PhoneList phones={phones} />
          </CardContainer>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

/** Mounted after a sign-in. Stays open while another of the user's phones is signed in. */
export function OtherPhonesSheet(): ReactElement | null {
  const { t } = useTranslation();
  const phones = useSignedInPhones().data;
  const closeSheet = useClearNewSignIn();
  const isOnlyPhone = phones?.every((phone) => phone.isCurrent);
  useEffect(() => {
    if (isOnlyPhone) closeSheet();
  }, [isOnlyPhone, closeSheet]);

  if (!phones || isOnlyPhone) return null;
  return (
    <BottomSheet
      title={t('settings.phones.othersTitle')}
      onClose={closeSheet}
      footer={<Button variant="outline" label={t('settings.phones.keep')} onPress={closeSheet} />}
    >
      <Typography color="textSecondary">{t('settings.phones.advice')}</Typography>
      <PhoneList phones={phones} />
    </BottomSheet>
  );
}
