import type { ReactElement } from 'react';

import { ChipGroup } from '../../components/inputs/ChipGroup';
import { useTranslate } from '../../hooks';
import type { DueRoute, RouteFilter } from '../../hooks/queries/dues';

const ALL_ROUTES = 'all';

interface RouteChipsProps {
  routes: readonly DueRoute[];
  hasAllOption?: boolean;
  value: RouteFilter;
  onChange: (routeId: RouteFilter) => void;
}

/** Renders nothing while there is no other route to choose. */
export function RouteChips({
  routes,
  hasAllOption,
  value,
  onChange,
}: RouteChipsProps): ReactElement | null {
  const t = useTranslate();
  const hasChoice = value === undefined ? routes.length > 1 : routes.some(({ id }) => id !== value);
  if (!hasChoice) return null;
  const options = routes.map(({ id, name }) => ({ value: id, label: name ?? t('common.noRoute') }));
  return (
    <ChipGroup
      isScrollable
      label={t('common.route')}
      options={hasAllOption ? [{ value: ALL_ROUTES, label: t('common.all') }, ...options] : options}
      value={value === undefined ? ALL_ROUTES : value}
      onChange={(routeId) => onChange(routeId === ALL_ROUTES ? undefined : routeId)}
    />
  );
}
