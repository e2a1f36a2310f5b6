import type { ComponentChildren, VNode } from 'preact';
import type { CustomerRequest } from '../../../domain/customerRequest.ts';
import type { PageQuery, ViewProps } from './pageView.ts';

const VISIBLE_ROW_COUNT = 4;

const ICON_PATHS = {
  ban: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM5.7 5.7l12.6 12.6',
  suitcase: 'M4 8h16v12H4zM9 8V4h6v4M8 8v12M16 8v12',
  plusMinus: 'M12 3v12M6 9h12M6 20h12',
  bag: 'M5 8h14l1 13H4zM9 11V6a3 3 0 0 1 6 0v5',
  calendar: 'M4 5h16v16H4zM4 10h16M8 3v4M16 3v4',
  rupee: 'M6 4h12M6 9h12M8 4c9 0 9 10-2 10l9 7',
  receipt: 'M5 3h14v18l-3.5-2-3.5 2-3.5-2L5 21zM9 8h6M9 12h6',
  check: 'M5 13l4 4L19 7',
  phone: 'M4 4h5l1.5 5L8 10.5a12 12 0 0 0 5.5 5.5l1.5-2.5 5 1.5v5C11 20 4 13 4 4z',
  chat: 'M3 21l1.5-4.5A9 9 0 1 1 7.5 19.5z',
  previous: 'M15 5l-7 7 7 7',
  next: 'M9 5l7 7-7 7',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg viewBox="0 0 24 24" width="22" height="22" aria-hidden="true">
      <path
        d={ICON_PATHS[name]}
        fill="none"
        stroke="currentColor"
        stroke-width="1.8"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
  );
}

export function IconTile({ name }: { name: IconName }): VNode {
  return (
    <span class="tile">
      <Icon name={name} />
    </span>
  );
}

interface CardProps {
  id: string;
  title: string;
  children: ComponentChildren;
}

export function PageCard({ id, title, children }: CardProps): VNode {
  return (
    <section id={id} class="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ValueRowProps {
  label: string;
  caption?: string;
  children: ComponentChildren;
}

export function ValueRow({ label, caption, children }: ValueRowProps): VNode {
  return (
    <li class="row">
      <span class="fill">
        {label} {caption && <small>{caption}</small>}
      </span>
      <b class="fixed">{children}</b>
    </li>
  );
}

/** Shows the first `rows`, and the others on request. */
export function CollapsedList({ view, rows }: ViewProps & { rows: VNode[] }): VNode {
  return (
    <div class="rows">
      <ul class="rows">{rows.slice(0, VISIBLE_ROW_COUNT)}</ul>
      {rows.length > VISIBLE_ROW_COUNT && (
        <details>
          <summary>{view.texts.showMore}</summary>
          <ul class="rows">{rows.slice(VISIBLE_ROW_COUNT)}</ul>
        </details>
      )}
    </div>
  );
}

export function StatusTag({ view, status }: ViewProps & Pick<CustomerRequest, 'status'>): VNode {
  return <span class={`tag ${status}`}>{view.texts.requests.statuses[status]}</span>;
}

/** Confirms the form that was just submitted, if it is one of `forms`. The redirect scrolls to it. */
export function SentNotice({
  view,
  forms,
}: ViewProps & { forms: PageQuery['sent'][] }): VNode | null {
  const { sent } = view.query;
  if (!sent || !forms.includes(sent)) return null;
  return (
    <p id="sent" class="notice accepted" role="status">
      {view.texts.sent[sent]}
    </p>
  );
}
