import { groupBy } from '@domain/collections';
import { getMonth } from '@domain/dates';
import type { UseQueryResult } from '@tanstack/react-query';

import type { HttpClient } from '../../api/client';
import type { RequestBody, RequestQuery, ResponseBody } from '../../api/operations';
import { hasBillingCycles } from '../../db/queries/billingCycles';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';

export type Invoice = ResponseBody<'/invoices'>['items'][number];
export type InvoiceDetail = ResponseBody<'/invoices/{id}'>;
export type MonthSummary = ResponseBody<'/invoices/summary'>;
export type BillingSelection = RequestBody<'/invoices/generate'>;
export type ChangedTotal = FinalizeResult['changedTotals'][number];
export type DueCycle = ResponseBody<'/cycle-invoices/due'>['items'][number];
type CycleResult = ResponseBody<'/cycle-invoices/finalize', 'post'>;
type GenerateResult = ResponseBody<'/invoices/generate', 'post'>;
type FinalizeResult = ResponseBody<'/invoices/finalize', 'post'>;
type CustomerMonth = Pick<Invoice, 'customerId' | 'month'>;

/** Closing a month of 10,000 customers can outlast the default timeout on a busy server. */
const MONTH_CLOSE_TIMEOUT_MS = 120_000;

function generateInvoices(api: HttpClient, body: BillingSelection): Promise<GenerateResult> {
  return api.post('/invoices/generate', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
}

async function generateDraft(
  api: HttpClient,
  { month, customerId }: CustomerMonth,
): Promise<Invoice | null> {
  await generateInvoices(api, { month, customerIds: [customerId] });
  const { items } = await api.get('/invoices', { query: { month, customerId, status: 'draft' } });
  return items[0] ?? null;
}

export function useInvoices(
  query: RequestQuery<'/invoices'>,
  options?: ScreenQueryOptions,
): PagedItems<Invoice> {
  return usePagedServerQuery(
    ['invoices', query],
    (api, cursor) => api.get('/invoices', { query: { ...query, cursor } }),
    options,
  );
}

export function useInvoice(id: string): UseQueryResult<InvoiceDetail> {
  return useServerQuery(['invoice', id], (api) => api.get('/invoices/{id}', { path: { id } }));
}

export function useMonthSummary(
  query: RequestQuery<'/invoices/summary'>,
  options?: ScreenQueryOptions,
): UseQueryResult<MonthSummary> {
  return useServerQuery(
    ['monthSummary', query],
    (api) => api.get('/invoices/summary', { query }),
    options,
  );
}

export function useGenerateInvoices(): ServerMutation<BillingSelection, GenerateResult> {
  return useServerMutation(generateInvoices);
}

/** Resolves with null if the customer has nothing to bill in `month`. */
export function useGenerateDraft(): ServerMutation<CustomerMonth, Invoice | null> {
  return useServerMutation(generateDraft);
}

/** Like `useGenerateDraft`, for the customer's oldest unbilled month up to `month`. */
export function useGenerateOldestDraft(): ServerMutation<CustomerMonth, Invoice | null> {
  return useServerMutation(async (api, query) => {
    const { earlierUnbilledMonths } = await api.get('/invoices/summary', { query });
    return generateDraft(api, { ...query, month: earlierUnbilledMonths[0] ?? query.month });
  });
}

/** Generates afterwards, because the new marks change existing drafts and can add others. */
export function useMarkRestOfMonth(): ServerMutation<BillingSelection> {
  return useServerMutation(async (api, body) => {
    await api.post('/deliveries/mark-rest', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
    await generateInvoices(api, body);
  });
}

export function useFinalizeInvoices(): ServerMutation<BillingSelection, FinalizeResult> {
  return useServerMutation((api, body) =>
    api.post('/invoices/finalize', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS }),
  );
}

/** Whether any customer is billed more often than monthly. */
export function useHasBillingCycles(): boolean {
  return (
    useLocalQuery(['hasBillingCycles'], hasBillingCycles, { tables: ['customers'] }).data ?? false
  );
}

export function useDueCycles(enabled: boolean): DueCycle[] {
  const { data } = useServerQuery(['dueCycles'], (api) => api.get('/cycle-invoices/due'), {
    enabled,
  });
  return enabled && data ? data.items : [];
}

/** Marks the unmarked stops of `cycles` delivered, and none after a cycle's end. */
export function useMarkRestOfCycles(): ServerMutation<readonly DueCycle[]> {
  return useServerMutation(async (api, cycles) => {
    for (const [toDate, endedCycles] of groupBy(cycles, (cycle) => cycle.periodEndDate)) {
      const customerIds = endedCycles.map((cycle) => cycle.customerId);
      const body = { month: getMonth(toDate), toDate, customerIds };
      await api.post('/deliveries/mark-rest', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
    }
  });
}

export function useFinalizeDueCycles(): ServerMutation<readonly DueCycle[], CycleResult> {
  return useServerMutation((api, cycles) => {
    const body = { customerIds: [...new Set(cycles.map((cycle) => cycle.customerId))] };
    return api.post('/cycle-invoices/finalize', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
  });
}

export function useVoidInvoice(): ServerMutation<RequestBody<'/invoices/void'>> {
  return useServerMutation((api, body) => api.post('/invoices/void', { body }));
}
