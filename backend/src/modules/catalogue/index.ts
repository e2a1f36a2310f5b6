export {
  buildMonthlyPeriods,
  FIRST_TRACKED_DATE,
  GST_CHANGE_DATES,
  hasMonthlyDays,
  isSubscribedOn,
  selectMonthlyRateMonths,
  selectTermOn,
} from './monthlyRateQuery.ts';
export {
  completePriceHistory,
  getPriceParameters,
  insertPriceChange,
  loadPriceHistory,
  loadPriceIndex,
  selectPriceRows,
  selectPriceVersions,
  type PriceRows,
} from './priceRepository.ts';
export { stockEndpoints } from './stockRoutes.ts';
export { raiseLowStockAlerts } from './stockService.ts';
export { buildCostPaise, buildSupplierLedger } from './supplierRepository.ts';
export { supplierEndpoints } from './supplierRoutes.ts';
