export {
  loadAdjustedLines,
  postCorrection,
  previewCorrection,
  type AdjustedLine,
  type LineKey,
} from './adjustedLineService.ts';
export { isCorrected, selectCorrections } from './adjustmentQuery.ts';
export { adjustmentEndpoints } from './adjustmentRoutes.ts';
export type { AdjustmentPreview } from './adjustmentSchemas.ts';
export { convertAdjustmentsToMarks, skipPendingLines } from './billingMarkService.ts';
export { copyDeletedRows } from './deletedRowService.ts';
export { runBeforeDeletions } from './deletionOrderService.ts';
export { isDeliveryLocked, isPendingLine } from './deliveryRepository.ts';
export { deliveryEndpoints } from './deliveryRoutes.ts';
export { dormancyEndpoints } from './dormancyRoutes.ts';
export { catchUpDeliveries, ensureDeliveriesGenerated } from './generationService.ts';
export { recountAssumedEmpties } from './lineUpdateService.ts';
export { listNewDisputes, type DisputeItem } from './markDisputes.ts';
export { applyAcceptedMarks, applyDeliveryItems, clampMarkedAt } from './markService.ts';
export { prefetchMarkRows } from './markRepository.ts';
export { listResumedSkips, reviewStoppedMarks } from './markStopService.ts';
export { midnightJob, startBusinessDayJob } from './midnightJob.ts';
export { priceCorrectionEndpoints } from './priceCorrectionRoutes.ts';
export { repriceDeliveries } from './priceCorrectionService.ts';
export { reconcileDeliveries } from './reconciliationService.ts';
export {
  createReviewItems,
  ENTRY_ENTITIES,
  getReviewItemId,
  holdItems,
  MAX_PENDING_REVIEWS_PER_MEMBER,
  restoreFormerAccess,
  setReviewStatus,
  type ItemOutcome,
} from './reviewIntake.ts';
export { getRequestFilter, roundChangePushJob, trackRoundChanges } from './roundChangeService.ts';
export {
  buildDailyCash,
  buildRoundLosses,
  buildSettlementLines,
  selectDailyBalances,
  sumExpensesByCategory,
} from './settlementRepository.ts';
export { confirmWithdrawals, listChangedCustomerIds } from './withdrawalRepository.ts';
export { isWithdrawalChange, settleWithdrawals, trackBookedEntry } from './withdrawalService.ts';
export { applyChanges, applyWrite, closeSubscriptions } from './writeService.ts';
