import type { PriceVersion } from '@domain/priceVersion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconButton, ListRow } from '../../components';
import { useFormatters, useService } from '../../hooks';
import { deletePrice } from '../../services/catalogue';
import { formatPriceRange } from '../shared/displayText';

export function PriceVersionRow({
  version,
  canDelete,
}: {
  version: PriceVersion;
  canDelete: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const removePrice = useService(deletePrice);
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatFullDate(version.effectiveFrom);
  return (
    <>
      <ListRow
        title={formatPriceRange(version) || t('prices.listPrice')}
        subtitle={t('prices.fromDate', { date })}
        trailing={
          canDelete && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('prices.deletePrice', { date })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('prices.deletePrice', { date })}
          message={t('prices.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => removePrice(version)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
