import type { ImportSummary } from '../../api/imports';

/** The number of customers or products that confirming adds or changes. */
export function countChanges(summary: ImportSummary): number {
  return 'customerCount' in summary
    ? summary.customerCount
    : summary.newProductCount + summary.priceChangeCount;
}
