import type { VNode } from 'preact';
import { getCustomerCode } from '../../../domain/customerCode.ts';
import { MAX_NAME_LENGTH } from '../../../domain/fields.ts';
import { formatRupees } from '../../../domain/money.ts';
import { UPI_LABELS } from '../../billing/index.ts';
import { COPY_SCRIPT_PATH } from './assets.ts';
import { CollapsedForm, Field } from './formParts.tsx';
import type { ViewProps } from './pageView.ts';
import { PageCard, SentNotice, StatusTag, ValueRow } from './parts.tsx';

/** Returns "1800" or "60.50", as a UPI app accepts it. */
function formatPlainAmount(amountPaise: number): string {
  return formatRupees(amountPaise).replace(/[₹,]/g, '');
}

interface CopyButtonProps extends ViewProps {
  value: string;
  /** Makes it the card's main button. */
  label?: string;
}

function CopyButton({ view, value, label }: CopyButtonProps): VNode {
  const texts = view.texts.pay;
  return (
    <button
      hidden
      type="button"
      class={label ? undefined : 'compact plain'}
      aria-live="polite"
      data-copy={value}
      data-copied-label={texts.copied}
    >
      {label ?? texts.copy}
    </button>
  );
}

interface DetailRowProps extends ViewProps {
  label: string;
  text: string;
  copiedValue?: string;
}

function DetailRow({ view, label, text, copiedValue }: DetailRowProps): VNode {
  return (
    <li class="row">
      <span class="fill">
        <small>{label}</small>
        <b class="copyable">{text}</b>
      </span>
      {copiedValue && <CopyButton view={view} value={copiedValue} />}
    </li>
  );
}

/** Has no `upi://` link, because UPI apps refuse one to a personal UPI ID. */
function UpiSteps({ view }: ViewProps): VNode {
  const { business, customer, amountToPayPaise, qrCodeUrl } = view;
  const texts = view.texts.pay;
  if (!business.upiId || !qrCodeUrl) return <p class="secondary">{texts.noUpi}</p>;
  const labels = UPI_LABELS[view.language];
  const code = getCustomerCode(customer.id);
  return (
    <>
      <p class="secondary">{texts.steps}</p>
      <CopyButton view={view} value={business.upiId} label={texts.copyUpiId} />
      <ul class="rows panel">
        <DetailRow view={view} label={labels.payToId} text={business.upiId} />
        {amountToPayPaise > 0 && (
          <DetailRow
            view={view}
            label={labels.amount}
            text={formatRupees(amountToPayPaise)}
            copiedValue={formatPlainAmount(amountToPayPaise)}
          />
        )}
        <DetailRow view={view} label={labels.note} text={code} copiedValue={code} />
      </ul>
      <div class="row">
        <img src={qrCodeUrl} alt={texts.qrCode} width="152" height="152" />
        <span class="fill">
          <b>{texts.scan}</b>
          <small>{labels.galleryLimit}</small>
        </span>
      </div>
      <script defer src={COPY_SCRIPT_PATH} />
    </>
  );
}

export function PayCard({ view }: ViewProps): VNode {
  const { amountToPayPaise } = view;
  const texts = view.texts.pay;
  const form = { view, formName: 'claim' } as const;
  // An accepted claim is listed as its payment.
  const claims = view.claims.filter(({ status }) => status !== 'accepted');
  return (
    <PageCard id="pay" title={texts.title}>
      <UpiSteps view={view} />
      <CollapsedForm {...form} icon="check" title={texts.claim} submitLabel={texts.send}>
        <small>{texts.claimHint}</small>
        <Field
          {...form}
          name="amount"
          label={texts.amount}
          defaultValue={amountToPayPaise > 0 ? formatPlainAmount(amountToPayPaise) : undefined}
          input={{ inputMode: 'decimal', maxLength: 16 }}
        />
        <Field
          {...form}
          name="reference"
          label={texts.reference}
          input={{ required: false, maxLength: MAX_NAME_LENGTH }}
        />
      </CollapsedForm>
      <SentNotice view={view} forms={['claim']} />
      {claims.length > 0 && (
        <ul class="rows">
          {claims.map(({ amountPaise, paidDate, reference, status }) => (
            <ValueRow
              label={texts.formatClaim(formatRupees(amountPaise))}
              caption={[view.formatDay(paidDate), reference].filter(Boolean).join(' · ')}
            >
              <StatusTag view={view} status={status === 'pending' ? 'pending' : 'declined'} />
            </ValueRow>
          ))}
        </ul>
      )}
    </PageCard>
  );
}
