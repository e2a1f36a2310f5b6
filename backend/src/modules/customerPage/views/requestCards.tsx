import type { VNode } from 'preact';
import { canWithdrawRequest } from '../../../domain/customerRequest.ts';
import { getDayItemId } from '../../../domain/dayItems.ts';
import { formatRupees } from '../../../domain/money.ts';
import { formatNumber, UNIT_LABELS, type Packaging } from '../../../domain/quantities.ts';
import { getRequestableDates, type FormName } from '../data/forms.ts';
import type { RequestRecord } from '../data/requestRepository.ts';
import { CollapsedForm, Field, Form } from './formParts.tsx';
import type { PageView, ViewProps } from './pageView.ts';
import { PageCard, CollapsedList, SentNotice, StatusTag, type IconName } from './parts.tsx';

type RequestFormName = Exclude<FormName, 'withdraw' | 'claim'>;

const FORM_ICONS: Record<RequestFormName, IconName> = {
  none: 'ban',
  away: 'suitcase',
  quantity: 'plusMinus',
  order: 'bag',
};

function listItemOptions(
  view: PageView,
  formName: RequestFormName,
): { value: string; label: string }[] {
  const formatPack = ({ packSize, unit }: Packaging): string =>
    `${formatNumber(packSize)} ${UNIT_LABELS[view.language][unit]}`;
  if (formName === 'order') {
    return view.catalogue.map(({ product, pricePaise }) => ({
      value: product.id,
      label: [product.name, formatPack(product), pricePaise && formatRupees(pricePaise)]
        .filter(Boolean)
        .join(' · '),
    }));
  }
  const options = view.subscribedItems.map((item) => ({
    value: getDayItemId(item),
    label: `${view.formatItemName(item)} · ${formatPack(view.getProduct(item.productId))}`,
  }));
  if (formName === 'quantity') return options;
  const hasChoice = formName === 'none' && options.length > 1;
  return hasChoice ? [{ value: '', label: view.texts.change.everything }, ...options] : [];
}

function RequestForm(form: ViewProps & { formName: RequestFormName }): VNode {
  const { view, formName } = form;
  const texts = view.texts.change;
  const { fromDate, toDate } = getRequestableDates(view.today);
  const dateInput = { type: 'date', min: fromDate, max: toDate } as const;
  const options = listItemOptions(view, formName);
  const isAway = formName === 'away';
  const isOrder = formName === 'order';
  return (
    <CollapsedForm
      {...form}
      icon={FORM_ICONS[formName]}
      title={texts[formName]}
      submitLabel={texts.send}
    >
      {options.length > 0 && <Field {...form} name="item" label={texts.item} options={options} />}
      <Field
        {...form}
        name="date"
        label={isAway ? texts.firstDay : texts.date}
        defaultValue={fromDate}
        input={dateInput}
      />
      {isAway && <Field {...form} name="toDate" label={texts.lastDay} input={dateInput} />}
      {(isOrder || formName === 'quantity') && (
        <Field
          {...form}
          name="quantity"
          label={isOrder ? texts.extraQuantity : texts.totalQuantity}
          defaultValue={isOrder ? '1' : undefined}
          input={{ inputMode: 'decimal', maxLength: 6 }}
        />
      )}
    </CollapsedForm>
  );
}

export function ChangeCard({ view }: ViewProps): VNode {
  const { requestMode, requestCutoffTime } = view.business;
  const texts = view.texts.change;
  const formNames: RequestFormName[] = [];
  if (view.subscribedItems.length > 0) formNames.push('none', 'away', 'quantity');
  if (view.catalogue.length > 0) formNames.push('order');
  return (
    <PageCard id="change" title={texts.title}>
      {view.canRequest && formNames.length > 0 ? (
        <>
          <div class="rows">
            {formNames.map((formName) => (
              <RequestForm view={view} formName={formName} />
            ))}
          </div>
          <small>
            {requestMode === 'automatic'
              ? texts.formatAutomaticHint(requestCutoffTime)
              : texts.askHint}
          </small>
        </>
      ) : (
        <p class="secondary">{texts.off}</p>
      )}
    </PageCard>
  );
}

function describeRequest(
  view: PageView,
  { action, productId, shift, quantity }: RequestRecord,
): string {
  const { requests: texts, week } = view.texts;
  if (!productId || !shift) return week.none;
  const name = view.formatItemName({ productId, shift });
  if (action === 'pause' || !quantity) return texts.formatNoProduct(name);
  const item = `${view.formatQuantity(quantity, productId)} ${name}`;
  return action === 'order' ? texts.formatExtra(item) : texts.formatTotal(item);
}

function RequestRow({ view, request }: ViewProps & { request: RequestRecord }): VNode {
  const { id, status, fromDate, date } = request;
  const isUnanswered = status === 'pending' && date < view.today;
  const canWithdraw =
    view.customer.active && canWithdrawRequest(request, view.business.requestCutoffTime, view.now);
  return (
    <li class="row">
      <span class="fill">
        <b>{describeRequest(view, request)}</b>
        <small>{[...new Set([fromDate, date])].map(view.formatDay).join(' – ')}</small>
        <StatusTag view={view} status={isUnanswered ? 'expired' : status} />
      </span>
      {canWithdraw && (
        <Form view={view} formName="withdraw">
          <button class="compact plain" name="requestId" value={id}>
            {view.texts.requests.withdraw}
          </button>
        </Form>
      )}
    </li>
  );
}

export function RequestsCard({ view }: ViewProps): VNode | null {
  if (view.requests.length === 0) return null;
  const rows = view.requests.map((request) => <RequestRow view={view} request={request} />);
  return (
    <PageCard id="requests" title={view.texts.requests.title}>
      <SentNotice view={view} forms={['request', 'withdraw']} />
      <CollapsedList view={view} rows={rows} />
    </PageCard>
  );
}
