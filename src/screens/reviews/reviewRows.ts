import { groupBy, sumBy } from '@domain/collections';

import type { ReviewItem } from '../../hooks/queries/reviews';

/** One member's items of one day. */
export interface ReviewSection extends Pick<ReviewItem, 'memberId' | 'memberName' | 'date'> {
  id: string;
  itemCount: number;
  /** The items that Accept all accepts. */
  acceptableItems: ReviewItem[];
}

export type ReviewRow = ReviewSection | ReviewItem;

export function isSection(row: ReviewRow): row is ReviewSection {
  return 'itemCount' in row;
}

export function isConflict({ reason }: ReviewItem): boolean {
  return reason === 'MARK_CONFLICT';
}

/** An entry for a deleted customer or product has nowhere to be booked. */
export function canAccept({ reason }: ReviewItem): boolean {
  return reason !== 'NOT_FOUND';
}

export function isMoneyEntry({ entity }: ReviewItem): boolean {
  return entity === 'payment' || entity === 'depositEntry';
}

export function sumAmountsPaise(
  items: readonly ReviewItem[],
  entity: ReviewItem['entity'],
): number {
  return sumBy(items, (item) => (item.entity === entity ? item.amountPaise : 0));
}

/** Each section is followed by its items. A conflict is a choice, so Accept all leaves it. */
export function buildReviewRows(allItems: readonly ReviewItem[]): ReviewRow[] {
  return [...groupBy(allItems, ({ memberId, date }) => `${memberId}:${date}`)].flatMap(
    ([id, items]) => {
      const [{ memberId, memberName, date }] = items;
      const acceptableItems = items.filter((item) => canAccept(item) && !isConflict(item));
      return [
        { id, memberId, memberName, date, itemCount: items.length, acceptableItems },
        ...items,
      ];
    },
  );
}
