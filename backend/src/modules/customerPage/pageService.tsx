import { RateLimiterMemory } from 'rate-limiter-flexible';
import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { getBusinessDate, getMonth } from '../../domain/dates.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { FileResult } from '../../http/defineEndpoint.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { PublicRequestContext } from '../../http/requestContext.ts';
import { renderPage } from '../../pages/layout.tsx';
import { findFinalInvoice, findInlineInvoicePdf, getPagePath } from '../billing/index.ts';
import { FormError } from './data/forms.ts';
import { saveOpenedDate, type LinkRecord } from './data/linkRepository.ts';
import { loadAccount, verifyCustomerToken } from './data/linkService.ts';
import { loadPageData } from './data/pageData.ts';
import { submitForm } from './formService.ts';
import { CustomerPage } from './views/CustomerPage.tsx';
import { MessagePage, PreviewPage } from './views/frames.tsx';
import { buildPageHref, type PageQuery, type RefusedForm } from './views/pageView.ts';

/** `helmet` adds `Referrer-Policy: no-referrer`. */
const PRIVATE_HEADERS = {
  'Cache-Control': 'private, no-store',
  'X-Robots-Tag': 'noindex, nofollow',
};
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'self'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/** The user agents with which messaging apps fetch a link's preview. */
const PREVIEW_AGENT_PATTERN =
  /^(WhatsApp|TelegramBot|Slackbot)|facebookexternalhit|bot\/|preview|snippet|PageRenderer/i;
const BROWSER_AGENT_PATTERN = /^(Mozilla|Opera)\//;

/** Counted per process, like the limit on each network. */
const linkLimiter = new RateLimiterMemory({ points: 120, duration: 60 });

export interface PageRequest extends PublicRequestContext {
  token: string;
  query: PageQuery;
}

/** Returns null if the link has ended, or does not reach what was asked for. */
type LinkHandler = (link: LinkRecord) => Promise<FileResult | null>;

async function runLinkHandler(request: PageRequest, handle: LinkHandler): Promise<FileResult> {
  const language = request.query.lang ?? 'en';
  const link = await verifyCustomerToken(request.database, request.config, request.token);
  try {
    if (link) await consumeRateLimit(linkLimiter, link.customer.id);
    const result = link && (await handle(link));
    return result ?? renderPage(<MessagePage language={language} message="unavailable" />, 404);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return renderPage(<MessagePage language={language} message="failed" />, error.status);
  }
}

async function serveLink(request: PageRequest, handle: LinkHandler): Promise<FileResult> {
  const result = await runLinkHandler(request, handle);
  const headers: Record<string, string> = { ...result.headers, ...PRIVATE_HEADERS };
  if (result.contentType === 'text/html')
    headers['Content-Security-Policy'] = CONTENT_SECURITY_POLICY;
  return { ...result, headers };
}

async function renderCustomerPage(
  request: PageRequest,
  link: LinkRecord,
  refusedForm?: RefusedForm,
): Promise<FileResult | null> {
  const { token, query } = request;
  const data = await runMemberRead({ ...request, member: link.owner }, async (context) => {
    const account = await loadAccount(context, link);
    return account && loadPageData(context, account, query.month ?? getMonth(context.today));
  });
  if (!data) return null;
  const path = getPagePath(token);
  return renderPage(
    <CustomerPage data={data} path={path} query={query} refusedForm={refusedForm} />,
  );
}

function recordOpening(request: PageRequest, link: LinkRecord): Promise<void> {
  return runMemberTransaction({ ...request, member: link.owner }, async (context) => {
    // The link may have been revoked while this transaction waited for the business's lock.
    if (await verifyCustomerToken(context.transaction, request.config, request.token))
      await saveOpenedDate(context, link.customer.id);
  });
}

/** Writes nothing but the date on which a browser opened the link. */
export function openCustomerPage(request: PageRequest): Promise<FileResult> {
  const { userAgent = '', clock } = request;
  return serveLink(request, async (link) => {
    if (PREVIEW_AGENT_PATTERN.test(userAgent))
      return renderPage(<PreviewPage business={link.business} />);
    const page = await renderCustomerPage(request, link);
    const isRecorded = link.openedDate === getBusinessDate(clock.getNow());
    if (page && !isRecorded && BROWSER_AGENT_PATTERN.test(userAgent))
      await recordOpening(request, link);
    return page;
  });
}

/** A redirect, so that reloading the result submits nothing. */
function redirectToResult({ token, query }: PageRequest, formName: string | null): FileResult {
  const sent = formName === 'claim' || formName === 'withdraw' ? formName : 'request';
  const href = buildPageHref(getPagePath(token), { lang: query.lang, sent }, 'sent');
  return { status: 303, contentType: 'text/html', content: '', headers: { Location: href } };
}

export function submitCustomerForm(
  request: PageRequest,
  values: URLSearchParams,
): Promise<FileResult> {
  return serveLink(request, async (link) => {
    try {
      return await runMemberTransaction({ ...request, member: link.owner }, async (context) => {
        const currentLink = await verifyCustomerToken(
          context.transaction,
          request.config,
          request.token,
        );
        const account = currentLink && (await loadAccount(context, currentLink));
        if (!account) return null;
        await submitForm(context, account, values);
        return redirectToResult(request, values.get('form'));
      });
    } catch (error) {
      if (!(error instanceof FormError)) throw error;
      const page = await renderCustomerPage(request, link, { values, code: error.code });
      return page && { ...page, status: error.code === 'limitReached' ? 429 : 422 };
    }
  });
}

export function openCustomerBill(request: PageRequest, invoiceId: string): Promise<FileResult> {
  return serveLink(request, (link) =>
    findInlineInvoicePdf(request, link.business.id, () =>
      runMemberRead({ ...request, member: link.owner }, async (context) => {
        const account = await loadAccount(context, link);
        return account && findFinalInvoice(context, invoiceId, account.customer.id);
      }),
    ),
  );
}
