import type { Customer } from '@domain/customer';
import { CONTAINER_TYPES, type ContainerType } from '@domain/enums';
import type { Product } from '@domain/product';
import { getHeldCount, type HeldCounts } from '@domain/returnableTxn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenuButton,
  Button,
  CardContainer,
  Fill,
  InlineNotice,
  LabelValueRow,
  Row,
} from '../../components';
import { usePermission } from '../../hooks';
import { ContainerEntrySheet } from './ContainerEntrySheet';
import { ReturnContainersSheet } from './ReturnContainersSheet';

/** Returns the types that a product uses or that `customer` has a count of. */
export function listContainerTypes(
  products: readonly Product[],
  customer?: HeldCounts,
): ContainerType[] {
  return CONTAINER_TYPES.filter(
    (type) =>
      products.some((product) => product.returnableType === type) ||
      (customer !== undefined && getHeldCount(customer, type) !== 0),
  );
}

interface HeldContainersCardProps {
  customer: Customer;
  types: readonly ContainerType[];
}

export function HeldContainersCard({ customer, types }: HeldContainersCardProps): ReactElement {
  const { t } = useTranslation();
  const canMark = usePermission('mark_deliveries');
  const canManageCustomers = usePermission('manage_customers');
  const [openSheet, setOpenSheet] = useState<'returned' | 'issued' | 'lost' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const heldTypes = types.filter((type) => getHeldCount(customer, type) > 0);
  const isNegative = (type: ContainerType): boolean => getHeldCount(customer, type) < 0;

  return (
    <CardContainer>
      {types.map((type) => (
        <LabelValueRow
          key={type}
          isEmphasized
          icon="water-outline"
          label={t(`returnables.held.${type}`)}
          value={getHeldCount(customer, type)}
          tone={isNegative(type) ? 'danger' : undefined}
        />
      ))}
      {types.some(isNegative) && (
        <InlineNotice tone="warning" message={t('returnables.negativeCount')} />
      )}
      {(canMark || canManageCustomers) && (
        <Row>
          <Fill>
            <Button
              label={t('returnables.recordReturn')}
              icon="return-down-back-outline"
              size="compact"
              disabled={heldTypes.length === 0}
              onPress={() => setOpenSheet('returned')}
            />
          </Fill>
          <ActionMenuButton
            icon="ellipsis-horizontal"
            label={t('returnables.otherEntries')}
            title={t('returnables.otherEntries')}
            actions={[
              {
                icon: 'add-circle-outline',
                label: t('returnables.entryTitles.issued'),
                onPress: () => setOpenSheet('issued'),
              },
              heldTypes.length > 0 && {
                icon: 'close-circle-outline',
                label: t('returnables.entryTitles.lost'),
                isDestructive: true,
                onPress: () => setOpenSheet('lost'),
              },
            ]}
          />
        </Row>
      )}
      {openSheet === 'returned' && (
        <ReturnContainersSheet customer={customer} onClose={closeSheet} />
      )}
      {openSheet === 'issued' && (
        <ContainerEntrySheet customer={customer} kind="issued" types={types} onClose={closeSheet} />
      )}
      {openSheet === 'lost' && (
        <ContainerEntrySheet
          customer={customer}
          kind="lost"
          types={heldTypes}
          onClose={closeSheet}
        />
      )}
    </CardContainer>
  );
}
