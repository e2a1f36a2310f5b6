import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, Fill, ProgressBar, Row, Typography } from '../../components';

// The parts of a screen that opens one WhatsApp message after another.

interface QueueProgressProps {
  label: string;
  value: number;
  isFinished: boolean;
}

export function QueueProgress({ label, value, isFinished }: QueueProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CardContainer title={label}>
      <ProgressBar value={value} label={label} />
      {!isFinished && (
        <Typography variant="caption" color="textSecondary">
          {t('billing.send.instructions')}
        </Typography>
      )}
    </CardContainer>
  );
}

interface NextRecipientProps {
  name: string;
  amountPaise: number;
  onOpen: () => void;
  onSkip: () => void;
}

export function NextRecipient({
  name,
  amountPaise,
  onOpen,
  onSkip,
}: NextRecipientProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Fill>
          <Typography variant="subheading" numberOfLines={1}>
            {t('billing.send.next', { name })}
          </Typography>
        </Fill>
        <Typography variant="subheading">{formatRupees(amountPaise)}</Typography>
      </Row>
      <Row align="stretch">
        <Button label={t('billing.send.skip')} variant="outline" onPress={onSkip} />
        <Fill>
          <Button label={t('billing.send.open')} icon="logo-whatsapp" onPress={onOpen} />
        </Fill>
      </Row>
    </>
  );
}
