import { DELIVERY_LINE_STATUSES, type DeliveryLineStatus } from '@domain/enums';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Fill, Row, SearchField, SelectSheet } from '../../components';

export type StatusFilter = DeliveryLineStatus | 'all';

const STATUS_FILTERS: readonly StatusFilter[] = ['all', ...DELIVERY_LINE_STATUSES];

interface StopFilterBarProps {
  searchText: string;
  statusFilter: StatusFilter;
  onChangeSearchText: (text: string) => void;
  onChangeStatusFilter: (filter: StatusFilter) => void;
}

export const StopFilterBar = memo(function StopFilterBar({
  searchText,
  statusFilter,
  onChangeSearchText,
  onChangeStatusFilter,
}: StopFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);
  const getFilterLabel = (filter: StatusFilter): string =>
    filter === 'all' ? t('common.all') : t(`common.deliveryStatuses.${filter}`);

  return (
    <Row align="stretch">
      <Fill>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={onChangeSearchText}
          placeholder={t('routeRun.search')}
        />
      </Fill>
      <Button
        label={getFilterLabel(statusFilter)}
        aria-label={`${t('routeRun.filter')}: ${getFilterLabel(statusFilter)}`}
        icon="funnel-outline"
        variant={statusFilter === 'all' ? 'outline' : 'secondary'}
        size="compact"
        onPress={() => setIsChoosingFilter(true)}
      />
      {isChoosingFilter && (
        <SelectSheet
          title={t('routeRun.filter')}
          options={STATUS_FILTERS.map((value) => ({ value, label: getFilterLabel(value) }))}
          value={statusFilter}
          onSelect={onChangeStatusFilter}
          onClose={() => setIsChoosingFilter(false)}
        />
      )}
    </Row>
  );
});
