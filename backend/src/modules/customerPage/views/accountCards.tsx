import type { VNode } from 'preact';
import { sumBy } from '../../../domain/collections.ts';
import { isDateInRange } from '../../../domain/dates.ts';
import { CONTAINER_TYPES } from '../../../domain/enums.ts';
import { formatRupees } from '../../../domain/money.ts';
import { getHeldCount } from '../../../domain/returnableTxn.ts';
import { getRunningBalancePaise } from '../../../domain/unbilled.ts';
import { Form } from './formParts.tsx';
import type { PageView, ViewProps } from './pageView.ts';
import { PageCard, CollapsedList, IconTile, StatusTag, ValueRow } from './parts.tsx';

type LabeledAmount = [label: string, amountPaise: number];

/** The headline, then the other figures that the app shows for the customer. */
function listAmounts({
  customer,
  texts: { amounts },
}: PageView): [LabeledAmount, ...LabeledAmount[]] {
  const balancePaise = customer.balancePaise ?? 0;
  const unbilledPaise = customer.unbilledPaise ?? 0;
  const runningPaise = getRunningBalancePaise(customer) ?? 0;
  const unbilled: LabeledAmount = [amounts.unbilled, unbilledPaise];
  const runningLabel = runningPaise < 0 ? amounts.advanceLeft : amounts.soFar;
  const running: LabeledAmount = [
    runningPaise ? runningLabel : amounts.nothing,
    Math.abs(runningPaise),
  ];
  if (balancePaise > 0) {
    const due: LabeledAmount = [amounts.dueNow, balancePaise];
    return unbilledPaise ? [due, unbilled, [amounts.total, runningPaise]] : [due];
  }
  if (!unbilledPaise) return [running];
  return balancePaise ? [running, [amounts.advance, -balancePaise], unbilled] : [running, unbilled];
}

function NoneTomorrowButton({ view }: ViewProps): VNode | null {
  const [tomorrow] = view.comingDays;
  if (!view.canRequest || !tomorrow?.items.some(({ quantity }) => quantity > 0)) return null;
  const isRequested = view.requests.some(
    ({ action, status, fromDate, date }) =>
      action === 'pause' && status === 'pending' && isDateInRange(tomorrow.date, fromDate, date),
  );
  if (isRequested) return null;
  return (
    <Form view={view} formName="none">
      <button class="tinted" name="date" value={tomorrow.date}>
        {view.texts.week.noneTomorrow}
      </button>
    </Form>
  );
}

export function SummaryCard({ view }: ViewProps): VNode {
  const { customer, claims, texts } = view;
  const [[headline, headlinePaise], ...parts] = listAmounts(view);
  const claimedPaise = sumBy(claims, (claim) =>
    claim.status === 'pending' ? claim.amountPaise : 0,
  );
  return (
    <PageCard id="summary" title={texts.formatGreeting(customer.name)}>
      <div>
        <p class="secondary">{headline}</p>
        <p class="total">{formatRupees(headlinePaise)}</p>
      </div>
      {parts.length > 0 && (
        <ul class="rows panel">
          {parts.map(([label, amountPaise]) => (
            <ValueRow label={label}>{formatRupees(amountPaise)}</ValueRow>
          ))}
        </ul>
      )}
      {claimedPaise > 0 && (
        <p>
          {texts.pay.formatClaim(formatRupees(claimedPaise))}{' '}
          <StatusTag view={view} status="pending" />
        </p>
      )}
      <div class="buttons">
        {view.amountToPayPaise > 0 && (
          <a class="button" href="#pay">
            {texts.pay.title}
          </a>
        )}
        <NoneTomorrowButton view={view} />
      </div>
    </PageCard>
  );
}

interface ListCardProps extends ViewProps {
  id: string;
  texts: { title: string; empty: string };
  rows: VNode[];
}

function ListCard({ view, id, texts, rows }: ListCardProps): VNode {
  return (
    <PageCard id={id} title={texts.title}>
      {rows.length > 0 ? (
        <CollapsedList view={view} rows={rows} />
      ) : (
        <p class="secondary">{texts.empty}</p>
      )}
    </PageCard>
  );
}

/** Shows each bill's own amount. What is unpaid of it needs the whole ledger, so only its PDF says. */
export function BillsCard({ view }: ViewProps): VNode {
  const texts = view.texts.bills;
  const rows = view.bills.map((bill) => (
    <li>
      <a class="row" href={`${view.path}/bills/${bill.id}`}>
        <IconTile name="receipt" />
        <span class="fill">
          {view.formatPeriod(bill.periodStartDate, bill.periodEndDate)}
          <small>
            {bill.number} · <u>PDF</u>
          </small>
        </span>
        <b class="fixed">{formatRupees(bill.subtotalPaise)}</b>
      </a>
    </li>
  ));
  return <ListCard view={view} id="bills" texts={texts} rows={rows} />;
}

export function PaymentsCard({ view }: ViewProps): VNode {
  const texts = view.texts.payments;
  const rows = view.payments.map(({ date, mode, amountPaise }) => (
    <ValueRow label={view.formatDate(date, 'D MMMM YYYY')} caption={texts.modes[mode]}>
      {formatRupees(amountPaise)}
    </ValueRow>
  ));
  return <ListCard view={view} id="payments" texts={texts} rows={rows} />;
}

export function HoldingsCard({ view: { customer, texts } }: ViewProps): VNode | null {
  const heldTypes = CONTAINER_TYPES.filter((type) => getHeldCount(customer, type) > 0);
  const depositPaise = customer.depositPaise ?? 0;
  if (heldTypes.length === 0 && depositPaise === 0) return null;
  return (
    <PageCard id="holdings" title={texts.holdings.title}>
      <ul class="rows">
        {heldTypes.map((type) => (
          <ValueRow label={texts.holdings[type]}>{getHeldCount(customer, type)}</ValueRow>
        ))}
        {depositPaise > 0 && (
          <ValueRow label={texts.holdings.deposit}>{formatRupees(depositPaise)}</ValueRow>
        )}
      </ul>
    </PageCard>
  );
}
