export const COPY_SCRIPT_PATH = '/scripts/copy.js';

/** Shows the Copy buttons. Without it, one tap selects the text that they would copy. */
export const COPY_SCRIPT = `
if (navigator.clipboard) {
  for (const button of document.querySelectorAll('button[data-copy]')) {
    const label = button.textContent;
    button.hidden = false;
    button.addEventListener('click', async () => {
      await navigator.clipboard.writeText(button.dataset.copy);
      button.textContent = button.dataset.copiedLabel;
      setTimeout(() => (button.textContent = label), 2000);
    });
  }
}
`;

/** Follows `PAGE_STYLES`. The page uses the system font, since Mukta is many times its size. */
export const CUSTOMER_PAGE_STYLES = `
:root {
  --tint: #CCFBF1; --on-tint: #0B5C56; --border: #E2E8F0;
  --success: #047857; --success-tint: #DCFCE7; --warning: #92400E; --warning-tint: #FEF3C7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --tint: #134E4A; --on-tint: #99F6E4; --border: #334155;
    --success: #86EFAC; --success-tint: #0F3D2A; --warning: #FCD34D; --warning-tint: #43300B;
  }
}
html { scroll-padding: 12px 0 80px; }
body { font: 1rem/1.45 system-ui, sans-serif; }
[hidden] { display: none !important; }
svg { flex: none; }
h1 { margin: 0; line-height: 1.3; }
h2 { font-size: 1.0625rem; }
small { display: block; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 400; }
main, .card, form { grid-template-columns: minmax(0, 1fr); }
.hero { padding: 4px 16px 52px; }
.hero svg { width: 28px; height: 28px; }
.brand { font-size: 1rem; }
.hero nav a { padding: 0 6px; font-size: 0.875rem; }
main { margin-top: -56px; padding-bottom: 80px; }
#sent { scroll-margin-top: 56px; }
#refusal { scroll-margin-top: 40vh; }

.total { font-size: 2.25rem; font-weight: 800; line-height: 1.15; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.buttons > * { flex: 1 1 auto; }
.buttons:empty { display: none; }
.button { justify-content: center; gap: 8px; padding: 8px 16px; border-radius: 10px; background: var(--primary); color: var(--on-primary); font-weight: 800; text-decoration: none; }
.tinted, .tile { background: var(--tint); color: var(--on-tint); }
.compact { flex: none; width: auto; font-size: 0.875rem; }
.plain { padding: 0 4px; background: none; color: var(--primary); text-decoration: underline; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 10px; }
a:active, summary:active { opacity: 0.7; }

.rows { padding: 0; list-style: none; }
.rows > * { margin: 0; }
.rows > * + * { border-top: 1px solid var(--border); }
.row, summary { display: flex; align-items: center; gap: 12px; padding: 8px 0; color: inherit; text-decoration: none; }
.fill { flex: 1; min-width: 0; }
.fixed { flex: none; max-width: 50%; }
.end { text-align: right; }
.panel { padding: 4px 12px; border-radius: 10px; background: var(--input); }
.copyable { font-size: 1.125rem; -webkit-user-select: all; user-select: all; }
.tag { display: inline-block; padding: 2px 8px; border-radius: 12px; background: var(--input); color: var(--text-secondary); font-size: 0.8125rem; font-weight: 700; }
.notice { padding: 12px; border-radius: 10px; }
.accepted, .delivered { background: var(--success-tint); color: var(--success); }
.pending, .unmarked { background: var(--warning-tint); color: var(--warning); }
.declined { background: var(--danger-tint); color: var(--danger); }
.planned { box-shadow: inset 0 0 0 1px var(--input-border); }
.none { color: var(--text-secondary); }

summary { min-height: 56px; font-weight: 700; list-style: none; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary::after { content: ''; flex: none; width: 8px; height: 8px; margin: -4px 4px 0 auto; border: solid var(--text-secondary); border-width: 0 2px 2px 0; transform: rotate(45deg); }
[open] > summary::after { margin-top: 4px; transform: rotate(225deg); }
form { display: grid; gap: 12px; }
details > form { padding-bottom: 16px; }
label { margin-bottom: 4px; font-size: 0.875rem; }
select { width: 100%; min-height: 48px; padding: 8px; border: 1px solid var(--input-border); border-radius: 10px; background: var(--input); color: var(--text); font: inherit; }
[aria-invalid] { border-color: var(--danger); }
.field-error { margin-top: 4px; color: var(--danger); font-size: 0.875rem; }

.month { display: grid; grid-template-columns: 48px 1fr 48px; align-items: center; margin: -8px -8px -12px; text-align: center; }
.month a { justify-content: center; }
table { width: 100%; margin-bottom: 8px; border-spacing: 3px; table-layout: fixed; text-align: center; }
th { padding: 0; color: var(--text-secondary); font-size: 0.75rem; font-weight: 400; }
td { padding: 3px 0; border-radius: 8px; font-size: 0.875rem; font-weight: 700; }
td small { color: inherit; font-size: 0.75rem; }
td[aria-current] { box-shadow: inset 0 0 0 2px var(--primary); }
.legend { display: flex; flex-wrap: wrap; gap: 4px; }
.legend .planned { background: none; color: var(--text); }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
.centered { display: grid; justify-items: center; gap: 4px; text-align: center; }
img { border-radius: 10px; }

.tabs { position: fixed; right: 0; bottom: 0; left: 0; display: flex; justify-content: center; border-top: 1px solid var(--border); background: var(--card); }
.tabs a { flex: 0 1 10rem; flex-direction: column; justify-content: center; min-height: 56px; color: var(--primary); font-size: 0.75rem; font-weight: 700; text-decoration: none; }
@media (max-height: 420px) { .tabs { display: none; } }
`;
