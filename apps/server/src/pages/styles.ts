const BASE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #e9eff2; --surface: #fff; --border: #c5d2d8; --outline: #6f858f;
    --text: #10232b; --muted: #485e68; --accent: #075e6e; --on-accent: #fff; --tab: #cfe6eb;
    --danger: #b01f24;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      --background: #0d161a; --surface: #17242a; --border: #30444d; --outline: #6f8893;
      --text: #e8f0f3; --muted: #a3b6bf; --accent: #6ccbdb; --on-accent: #04262d; --tab: #143c45;
      --danger: #ff9a94;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; gap: 32px; max-width: 50rem; min-height: 100vh;
    margin: auto; padding: clamp(24px, 5vw, 56px) 16px 16px; overflow-wrap: anywhere;
    font: 1rem/1.375 system-ui, sans-serif; color: var(--text); background: var(--background);
  }
  main { margin-bottom: auto; }
  main > * + * { margin-top: 24px; }
  header > * + * { margin-top: 8px; }
  h1 { font-size: clamp(1.375rem, 6.9vw, 1.75rem); line-height: 1.2; }
  h2 { font-size: 1.25rem; line-height: 1.3; }
  h2, h3, label, .tab, .button, .rows a { font-weight: 600; }
  h3 { font-size: 1rem; hyphens: auto; }
  a { color: var(--accent); }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
  small, footer { display: block; font-size: 0.875rem; color: var(--muted); }
  footer a { display: inline-block; margin-right: 16px; padding: 12px 0; color: inherit; }
  img { display: block; width: 100%; height: auto; border: 1px solid var(--border); }
  small span { white-space: nowrap; }
  .lead { font-size: 1.125rem; color: var(--muted); }
  .notice { padding: 12px 16px; border-radius: 4px; background: var(--tab); }
  .multiline { white-space: pre-line; }
  .narrow { width: 100%; max-width: 28rem; margin: 6vh auto auto; }
  .narrow + footer { text-align: center; }
`;

const SHEET_STYLES = `
  .tab {
    width: fit-content; padding: 5px 28px 5px 16px; border-radius: 4px 0 0; font-size: 0.8125rem;
    color: var(--accent); background: var(--tab);
    clip-path: polygon(0 0, calc(100% - 14px) 0, 100% 100%, 0 100%);
  }
  .sheet { border: 1px solid var(--border); border-radius: 0 4px 4px; background: var(--surface); }
  .sheet > * { padding: 16px; }
  .sheet > * + *, li + li { border-top: 1px solid var(--border); }
  .stack { display: grid; gap: 16px; }
  .sheet .rows { padding: 0; }
  li { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px 16px; }
  li div { position: relative; flex: 1 24rem; min-height: 32px; padding-left: 40px; align-content: center; }
  li div::before {
    content: ''; position: absolute; top: min(4px, 50% - 16px); left: 0; width: 25px; height: 32px;
    border-radius: 2px; clip-path: polygon(0 0, 16px 0, 100% 9px, 100% 100%, 0 100%);
    background: linear-gradient(var(--accent) 0 0) 100% 0/9px 9px no-repeat var(--tab);
  }
  .rows a {
    padding: 12px; border: 1px solid var(--border); border-radius: 6px; font-size: 0.875rem;
    text-decoration: none;
  }
  .rows a:hover { background: var(--tab); }
`;

const CONTROL_STYLES = `
  .actions { display: flex; flex-wrap: wrap; gap: 8px 16px; }
  .button, input, textarea {
    padding: 12px 16px; border: 1px solid var(--outline); border-radius: 6px; font-size: 1rem;
    font-family: inherit; line-height: inherit; background: var(--surface);
  }
  .button { text-align: center; text-decoration: none; cursor: pointer; }
  .primary { border-color: var(--accent); color: var(--on-accent); background: var(--accent); }
  .danger { --accent: var(--danger); }
  a:active, .button:active { opacity: 0.7; }
  input, textarea { display: block; width: 100%; margin: 4px 0; color: inherit; }
  [aria-invalid] { border-color: var(--danger); outline-color: var(--danger); outline-offset: 0; scroll-margin: 96px; }
  .error { color: var(--danger); }
  @media (max-width: 30rem) {
    .button, .rows a { flex: auto; padding-inline: 6px; text-align: center; }
  }
  @media print {
    body { display: block; min-height: 0; padding: 0; background: none; }
    footer, nav, .button, .rows a, #contact, figcaption, header:has(~ figure) { display: none; }
    figure { margin: 0; }
    section, li, img { break-inside: avoid; }
    img { max-height: 96vh; object-fit: contain; border: 0; }
  }
`;

/** Inlined in every page, so that a page is one request. The colours are those of LOOK.md. */
export const STYLESHEET = (BASE_STYLES + SHEET_STYLES + CONTROL_STYLES)
  .replace(/\s*([{};,>+])\s*/g, '$1')
  .replaceAll(': ', ':')
  .replaceAll(';}', '}')
  .trim();
