export {
  listRouteCustomerIds,
  requireCustomer,
  requireCustomerInScope,
  requireRouteInScope,
} from './access.ts';
export { matchesCustomerFilter, type CustomerFilter } from './customerFilter.ts';
export { listReplacementChainIds, loadSchedules, matchesLineFilter } from './scheduleRepository.ts';
