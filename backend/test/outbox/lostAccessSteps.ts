import { randomUUID } from 'node:crypto';
import type { StaffedStop } from '../support/reviews.ts';

export const ENTRY_DATE = '2026-11-01';

export function buildCash(customerId: string, amountPaise: number) {
  return { id: randomUUID(), customerId, amountPaise, mode: 'cash', date: ENTRY_DATE } as const;
}

export async function removeStaff({ owner, staff }: StaffedStop): Promise<void> {
  await owner.delete(`/members/${staff.memberId}`).expect(204);
}
