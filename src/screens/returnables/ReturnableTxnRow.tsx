import { getHeldCountChange, type ReturnableTxn } from '@domain/returnableTxn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Typography } from '../../components';
import { useFormatters } from '../../hooks';

export function ReturnableTxnRow({ txn }: { txn: ReturnableTxn }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const heldCountChange = getHeldCountChange(txn);
  const isIncrease = heldCountChange > 0;
  const movements = [
    { kind: 'issued', count: txn.issued },
    { kind: 'corrected', count: -txn.issued },
    { kind: 'returned', count: txn.returned },
    { kind: 'lost', count: txn.lost },
  ] as const;
  const title = movements
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) =>
      t(`returnables.movements.${kind}`, {
        containers: t(`common.containerCounts.${txn.type}`, { count }),
      }),
    )
    .join(', ');
  const decreaseTone = txn.lost > 0 ? 'danger' : 'success';

  return (
    <ListRow
      icon={isIncrease ? 'arrow-up-outline' : 'arrow-down-outline'}
      tone={isIncrease ? 'info' : decreaseTone}
      title={title}
      subtitle={formatFullDate(txn.date)}
      trailing={
        <Typography variant="subheading">
          {isIncrease ? `+${heldCountChange}` : heldCountChange}
        </Typography>
      }
    />
  );
}
