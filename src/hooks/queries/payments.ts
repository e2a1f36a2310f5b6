import { addDays } from '@domain/dates';
import { positiveAmountPaiseField } from '@domain/fields';
import { isPossibleDuplicate, normalizeReference } from '@domain/paymentDuplicates';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import {
  getDailyCash,
  listRecentPayments,
  listRelatedPayments,
  type DailyCash,
  type NamedPayment,
} from '../../db/queries/payments';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import type { PaymentInput } from '../../services/ledger';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useWorkspace } from '../useRuntime';
import { useServerSearchText } from '../useSearchResults';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';

export type { NamedPayment };
type CashCollected = ResponseBody<'/payments/cash-collected'>;
export type DuplicatePair = ResponseBody<'/payments/duplicates'>['items'][number];
type PaymentDraft = Pick<PaymentInput, 'customerId' | 'amountPaise' | 'date' | 'reference'>;

/** The phone lists the payments from `retainedFromDate`, and the server the earlier ones. */
export function usePayments(retainedFromDate: string): PagedItems<NamedPayment> {
  const toDate = addDays(retainedFromDate, -1);
  const { data: localRows = [] } = useLocalQuery(['recentPayments', retainedFromDate], (reader) =>
    listRecentPayments(reader, retainedFromDate),
  );
  const history = usePagedServerQuery(['payments', toDate], (api, cursor) =>
    api.get('/payments', { query: { toDate, cursor } }),
  );
  const payments = mergeHistory<NamedPayment>(localRows, history.items, { prefersServer: true });
  return { ...history, items: payments.sort(compareDatesDescending) };
}

/** For a date that the phone retains. It works offline and counts unsynced cash. */
export function useDailyCash(date: string): UseQueryResult<DailyCash> {
  return useLocalQuery(['dailyCash', date], (reader) => getDailyCash(reader, date));
}

export function useCashCollected(
  date: string,
  options?: ScreenQueryOptions,
): UseQueryResult<CashCollected> {
  return useServerQuery(
    ['cashCollected', date],
    (api) => api.get('/payments/cash-collected', { query: { date } }),
    options,
  );
}

export function useReversePayment(): ServerMutation<{ id: string; reason: string }> {
  return useServerMutation((api, { id, reason }) =>
    api.post('/payments/{id}/reverse', { path: { id }, body: { reason } }),
  );
}

/** Asks while the form is being filled, so that Save uses the latest answer and waits for none. */
export function useServerPaymentMatches(draft: PaymentDraft): readonly NamedPayment[] | undefined {
  const query = {
    ...draft,
    amountPaise: Number(useServerSearchText(String(draft.amountPaise))),
    reference: useServerSearchText(draft.reference ?? ''),
  };
  const { data } = useServerQuery(
    ['paymentMatches', query],
    (api) => api.get('/payments/matches', { query }),
    {
      enabled: positiveAmountPaiseField.safeParse(query.amountPaise).success,
      keepsPreviousData: true,
    },
  );
  return data?.items;
}

type FindMatches = (
  draft: PaymentDraft,
  serverMatches: readonly NamedPayment[],
) => Promise<NamedPayment[]>;

/** Finds the payments that `draft` may repeat. `serverMatches` can be those of an earlier draft. */
export function useMatchingPaymentFinder(): FindMatches {
  const { database } = useWorkspace();
  return async (draft, serverMatches) => {
    const identity = { ...draft, referenceKey: normalizeReference(draft.reference ?? null) };
    const localPayments = await database.read((reader) => listRelatedPayments(reader, identity));
    return mergeHistory(localPayments, serverMatches).filter(
      (payment) => payment.reversalReason === null && isPossibleDuplicate(payment, identity),
    );
  };
}

export function useDuplicatePairs(options?: ScreenQueryOptions): UseQueryResult<DuplicatePair[]> {
  return useServerQuery(
    ['duplicatePairs'],
    async (api) => (await api.get('/payments/duplicates')).items,
    options,
  );
}

export function useConfirmDistinct(): ServerMutation<DuplicatePair> {
  return useServerMutation((api, { earlier, later }) =>
    api.post('/payments/{id}/confirm-distinct', {
      path: { id: later.id },
      body: { otherId: earlier.id },
    }),
  );
}
