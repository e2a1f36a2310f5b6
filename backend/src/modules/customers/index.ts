export { requireCustomer, requireCustomerInScope, requireRouteInScope } from './access.ts';
export { matchesCustomerFilter, searchCustomerIds, type CustomerFilter } from './customerFilter.ts';
export {
  listRouteCustomerIds,
  requireNoEntries,
  ROUTE_HISTORY_COLUMNS,
  selectRouteIdOn,
} from './customerRepository.ts';
export { loadSchedules, matchesLineFilter } from './scheduleRepository.ts';
