/** The tokens of LOOK.md. Text shows in the system font until Mukta has loaded. */
export const PAGE_STYLES = `
@font-face { font-family: Mukta; font-weight: 400; font-display: swap; src: url(/fonts/mukta-400.ttf); }
@font-face { font-family: Mukta; font-weight: 800; font-display: swap; src: url(/fonts/mukta-800.ttf); }
:root {
  color-scheme: light dark;
  --primary: #0F766E; --on-primary: #FFFFFF; --hero: #0B5C56; --on-hero: #FFFFFF;
  --page: #F8FAFC; --card: #FFFFFF; --input: #F1F5F9; --input-border: #CBD5E1;
  --text: #1E293B; --text-secondary: #5B6B82; --danger: #B91C1C; --danger-tint: #FEE2E2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #2DD4BF; --on-primary: #042F2E; --hero: #0B4A45;
    --page: #0B1220; --card: #162032; --input: #222E43; --input-border: #475569;
    --text: #F1F5F9; --text-secondary: #A8B5C7; --danger: #FCA5A5; --danger-tint: #4C1519;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1.0625rem/1.55 Mukta, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 8px 0 0; font-size: 1.5rem; font-weight: 800; }
h2 { margin: 0; font-size: 1.25rem; font-weight: 800; }
p, ul { margin: 0; }
ul { padding-left: 20px; }
li + li { margin-top: 8px; }
a { display: inline-flex; align-items: center; min-height: 48px; color: var(--primary); }
header { border-radius: 0 0 24px 24px; background: var(--hero); color: var(--on-hero); }
main, .hero { max-width: 40rem; margin: 0 auto; padding: 16px; }
main, .card { display: grid; gap: 12px; }
.card { padding: 16px; border-radius: 16px; background: var(--card); box-shadow: 0 1px 6px rgba(15, 23, 42, 0.06); }
.top-bar { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; }
.brand { flex: 1 0 auto; font-size: 1.25rem; font-weight: 800; }
nav a { padding: 0 8px; color: var(--on-hero); font-size: 0.9375rem; }
nav a[aria-current] { font-weight: 800; text-decoration: none; }
.links { display: grid; justify-items: start; }
.secondary { color: var(--text-secondary); }
.error { padding: 12px; border-radius: 10px; background: var(--danger-tint); color: var(--danger); }
label { display: grid; gap: 4px; }
input, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 10px; font: inherit; }
input { border: 1px solid var(--input-border); background: var(--input); color: var(--text); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 800; cursor: pointer; }
button:active { transform: scale(0.98); }
button.danger { background: var(--danger); color: var(--card); }
`;
