import type { VNode } from 'preact';
import { buildCallUrl, buildWhatsAppUrl } from '../../../domain/phoneLinks.ts';
import { FIELD_NAMES } from '../data/forms.ts';
import { BillsCard, HoldingsCard, PaymentsCard, SummaryCard } from './accountCards.tsx';
import { CalendarCard, WeekCard } from './deliveryCards.tsx';
import { REFUSAL_ID } from './formParts.tsx';
import { PageFrame } from './frames.tsx';
import { createPageView, type PageInput, type ViewProps } from './pageView.ts';
import { PageCard, Icon } from './parts.tsx';
import { PayCard } from './PayCard.tsx';
import { ChangeCard, RequestsCard } from './requestCards.tsx';

const TABS = [
  { id: 'change', icon: 'plusMinus' },
  { id: 'card', icon: 'calendar' },
  { id: 'pay', icon: 'rupee' },
  { id: 'bills', icon: 'receipt' },
] as const;

/** A field shows its own error. */
function RefusalNotice({ view: { refusedForm, texts } }: ViewProps): VNode | null {
  if (!refusedForm || FIELD_NAMES.some((name) => name === refusedForm.code)) return null;
  return (
    <p id={REFUSAL_ID} class="error" role="alert">
      {texts.errors[refusedForm.code]}
    </p>
  );
}

function ContactCard({ view: { business, texts } }: ViewProps): VNode | null {
  const { name, address, phone } = business;
  if (!address && !phone) return null;
  return (
    <PageCard id="contact" title={name}>
      {address && <p class="secondary">{address}</p>}
      {phone && (
        <div class="buttons">
          <a class="button tinted" href={buildCallUrl(phone)}>
            <Icon name="phone" />
            {texts.call}
          </a>
          <a class="button tinted" href={buildWhatsAppUrl(phone)} rel="noreferrer">
            <Icon name="chat" />
            WhatsApp
          </a>
        </div>
      )}
    </PageCard>
  );
}

export function CustomerPage(input: PageInput): VNode {
  const view = createPageView(input);
  const { language, business, customer, endDate, texts } = view;
  return (
    <PageFrame language={language} title={business.name}>
      <SummaryCard view={view} />
      {endDate && (
        <p class="notice pending">{texts.formatEndDate(view.formatDate(endDate, 'D MMMM YYYY'))}</p>
      )}
      <RefusalNotice view={view} />
      <RequestsCard view={view} />
      {customer.active && <WeekCard view={view} />}
      <ChangeCard view={view} />
      <CalendarCard view={view} />
      <PayCard view={view} />
      <BillsCard view={view} />
      <PaymentsCard view={view} />
      <HoldingsCard view={view} />
      <ContactCard view={view} />
      <small class="centered">
        {texts.keepPrivate}
        <a href={`/privacy?lang=${language}`}>{texts.privacy}</a>
      </small>
      <nav class="tabs" aria-label={texts.tabs.label}>
        {TABS.map(({ id, icon }) => (
          <a href={`#${id}`}>
            <Icon name={icon} />
            {texts.tabs[id]}
          </a>
        ))}
      </nav>
    </PageFrame>
  );
}
