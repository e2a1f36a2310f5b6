import { v5 as createUuidV5 } from 'uuid';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { createRowSource, listSyncedRows } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { createPutEffect } from '../../domain/changes.ts';
import { canWithdrawRequest, isBeforeCutoff } from '../../domain/customerRequest.ts';
import { addDays, getBusinessDate } from '../../domain/dates.ts';
import { loadSchedules } from '../customers/index.ts';
import { enqueuePush } from '../identity/index.ts';
import { catchUpDeliveries } from '../rounds/index.ts';
import { listOwnClaims } from './data/accountRepository.ts';
import { FormError, parseClaimForm, parseRequestForm } from './data/forms.ts';
import type { PageAccount } from './data/linkService.ts';
import { listSubscribedItems } from './data/pageData.ts';
import {
  insertRequest,
  listRecentRequests,
  REQUEST_TERM_KEYS,
  type RequestRecord,
  type RequestTerms,
} from './data/requestRepository.ts';
import { fulfillRequest, withdrawRequest } from './data/requestService.ts';
import { PAGE_TEXTS } from './texts/index.ts';

const MAX_REQUESTS_PER_DAY = 20;
const MAX_CLAIMS_PER_DAY = 3;
const MAX_PENDING_CLAIM_COUNT = 10;

type FormHandler = (
  context: MemberWriteContext,
  account: PageAccount,
  values: URLSearchParams,
) => Promise<void>;

/** Each rendered page has its own `nonce`, so equal `content` sent twice from it names one row. */
function getSubmissionId(customerId: string, values: URLSearchParams, content: object): string {
  return createUuidV5(JSON.stringify([values.get('nonce'), content]), customerId);
}

function notifyVendor(context: MemberWriteContext, subject: 'request' | 'claim'): Promise<void> {
  return enqueuePush(
    context,
    ['owner', 'manager'],
    (language) => PAGE_TEXTS[language].pushes[subject],
  );
}

function hasOverlap(first: RequestTerms, second: RequestTerms): boolean {
  const isSameProduct =
    !first.productId || !second.productId || first.productId === second.productId;
  return isSameProduct && first.fromDate <= second.date && second.fromDate <= first.date;
}

/** True if the latest pending request for these dates asks the same, as after a reloaded page. */
function isAlreadyPending(terms: RequestTerms, requests: readonly RequestRecord[]): boolean {
  const latest = requests.find((row) => row.status === 'pending' && hasOverlap(row, terms));
  return REQUEST_TERM_KEYS.every((key) => latest?.[key] === terms[key]);
}

const submitRequest: FormHandler = async (context, { business, customer }, values) => {
  const { now, today } = context;
  const customerId = customer.id;
  if (business.requestMode === 'off' || !customer.active) throw new FormError('requestsOff');
  const schedules = await loadSchedules(context, { customerIds: [customerId] }, today);
  const terms = parseRequestForm(values, {
    today,
    subscribedItems: listSubscribedItems(schedules, addDays(today, 1)),
    activeProducts: await listSyncedRows(context, 'products', { active: true }),
  });
  const id = getSubmissionId(customerId, values, terms);
  const requests = await listRecentRequests(context, customerId);
  if (requests.some((row) => row.id === id) || isAlreadyPending(terms, requests)) return;
  const todayCount = requests.filter((row) => getBusinessDate(row.createdAt) === today).length;
  if (todayCount >= MAX_REQUESTS_PER_DAY) throw new FormError('limitReached');

  await insertRequest(context, { ...terms, id, customerId });
  const isAutomatic =
    business.requestMode === 'automatic' &&
    isBeforeCutoff(terms.fromDate, business.requestCutoffTime, now);
  if (isAutomatic) await fulfillRequest(context, id);
  else await notifyVendor(context, 'request');
};

/** An accepted row's `syncVersion` is that of its acceptance. */
function isAcceptedAfter(later: RequestRecord, earlier: RequestRecord): boolean {
  const order = later.syncVersion - earlier.syncVersion || later.entryNo - earlier.entryNo;
  return later.status === 'accepted' && earlier.status === 'accepted' && order > 0;
}

const submitWithdrawal: FormHandler = async (context, { business, customer }, values) => {
  const requests = await listRecentRequests(context, customer.id);
  const request = requests.find(({ id }) => id === values.get('requestId'));
  if (request?.status === 'withdrawn') return;
  if (
    !request ||
    !customer.active ||
    !canWithdrawRequest(request, business.requestCutoffTime, context.now)
  )
    throw new FormError('notWithdrawable');
  // The later request was planned on this one's result, so they revert in reverse order.
  if (requests.some((other) => isAcceptedAfter(other, request) && hasOverlap(other, request)))
    throw new FormError('laterRequestExists');
  await withdrawRequest(context, request);
};

const submitClaim: FormHandler = async (context, { customer }, values) => {
  const { now, today } = context;
  const { amountPaise, reference } = parseClaimForm(values);
  const id = getSubmissionId(customer.id, values, { amountPaise, reference });
  if (await createRowSource(context).findRow('paymentClaims', id)) return;
  const claims = await listOwnClaims(context, customer.id);
  const todayClaims = claims.filter(({ paidDate }) => paidDate === today);
  const isRepeated = todayClaims.some(
    (row) =>
      row.status === 'pending' && row.amountPaise === amountPaise && row.reference === reference,
  );
  if (isRepeated) return;
  const pendingCount = claims.filter(({ status }) => status === 'pending').length;
  if (todayClaims.length >= MAX_CLAIMS_PER_DAY || pendingCount >= MAX_PENDING_CLAIM_COUNT)
    throw new FormError('limitReached');

  await saveChanges(context, [
    createPutEffect('paymentClaims', {
      id,
      customerId: customer.id,
      amountPaise,
      reference,
      paidDate: today,
      recordedBy: null,
      status: 'pending',
      createdAt: now.toISOString(),
    }),
  ]);
  await notifyVendor(context, 'claim');
};

/** Applies one of the page's forms as the owner in `context`, or throws a `FormError`. */
export const submitForm: FormHandler = async (context, account, values) => {
  if (account.business.dormantSinceDate !== null) throw new FormError('requestsOff');
  const formName = values.get('form');
  if (formName === 'claim') return submitClaim(context, account, values);
  await catchUpDeliveries(context);
  return (formName === 'withdraw' ? submitWithdrawal : submitRequest)(context, account, values);
};
