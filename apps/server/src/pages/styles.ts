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
    display: flex; flex-direction: column; gap: 32px; min-height: 100dvh;
    padding: clamp(16px, 4vw, 48px) 16px 8px; overflow-wrap: anywhere;
    font: 1rem/1.375 system-ui, sans-serif; color: var(--text); background: var(--background);
  }
  main { width: 100%; max-width: 50rem; margin: 0 auto auto; }
  main > * + *, .sheets > * + * { margin-top: 24px; }
  header > * + * { margin-top: 8px; }
  h1 { font-size: clamp(1.375rem, 6.9vw, 1.75rem); line-height: 1.2; }
  h2 { font-size: 1.25rem; line-height: 1.3; }
  h3 { font-size: 1rem; }
  h2, h3, label, .tab, .button, li a { font-weight: 600; }
  h2, h3, nav + header { hyphens: auto; }
  a, button { color: var(--accent); }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
  small, footer { display: flex; flex-wrap: wrap; gap: 0 1em; font-size: 0.875rem; }
  small, footer, .muted { color: var(--muted); }
  footer { justify-content: center; }
  footer a { padding: 12px 0; color: inherit; }
  .notice { padding: 12px 16px; border-radius: 4px; background: var(--tab); }
  .multiline { white-space: pre-line; }
  .narrow { max-width: 28rem; margin-top: 6vh; }
`;

// The dot between two details lies in their gap, and is clipped when the second starts a line.
const SHEET_STYLES = `
  .tab {
    width: fit-content; padding: 5px 28px 5px 16px; border-radius: 4px 0 0; font-size: 0.8125rem;
    color: var(--accent); background: var(--tab);
    clip-path: polygon(0 0, calc(100% - 14px) 0, 100% 100%, 0 100%);
  }
  .sheet, img { border: 1px solid var(--border); border-radius: 0 4px 4px; background: var(--surface); }
  .sheet > * { padding: 16px; }
  .sheet > * + *, li + li { border-top: 1px solid var(--border); }
  .sheet ul { padding: 0; }
  .stack { display: grid; gap: 12px; }
  #profile .sheet { border-top: 4px solid var(--accent); }
  li { position: relative; display: flex; flex-wrap: wrap; align-items: center; padding: 12px 4px 0 44px; }
  li div { flex: 1 20rem; padding: 0 12px; }
  li::before {
    content: ''; position: absolute; top: 16px; left: 16px; width: 25px; height: 32px;
    border-radius: 2px; clip-path: polygon(0 0, 16px 0, 100% 9px, 100% 100%, 0 100%);
    background: linear-gradient(var(--accent) 0 0) 100% 0/9px 9px no-repeat var(--tab);
  }
  small { overflow: hidden; }
  small span::before { content: '·'; float: left; margin-left: -0.65em; }
  img { display: block; width: 100%; height: auto; }
`;

// The first link of a row, View, covers the whole row.
const CONTROL_STYLES = `
  .button, input, textarea {
    padding: 12px; border: 1px solid var(--outline); border-radius: 6px; font-size: 1rem;
    font-family: inherit; line-height: inherit; background: var(--surface);
  }
  .button { text-align: center; cursor: pointer; }
  .button, li a { text-decoration: none; }
  .primary, #profile .tab { border-color: var(--accent); color: var(--on-accent); background: var(--accent); }
  .danger { --accent: var(--danger); }
  li a { padding: 13px 12px; font-size: 0.875rem; }
  li div + a::after { content: ''; position: absolute; inset: 0; }
  li a + a { z-index: 1; }
  li a:hover { text-decoration: underline; }
  a:active, button:active { opacity: 0.7; }
  input, textarea { display: block; width: 100%; margin: 4px 0; color: inherit; }
  [inputmode=numeric] { font-size: 1.25rem; letter-spacing: 0.3em; }
  [aria-invalid] { border-color: var(--danger); outline-color: var(--danger); outline-offset: 0; scroll-margin: 96px; }
  .error { color: var(--danger); }
  nav {
    position: sticky; top: 0; z-index: 2; display: flex; justify-content: space-between;
    flex-wrap: wrap; gap: 8px; padding: 8px 0; background: var(--background);
  }
`;

const MEDIA_STYLES = `
  @media (min-width: 42rem) {
    li { padding: 12px 8px 12px 44px; }
  }
  @media screen and (min-width: 68rem) {
    .columns { display: grid; grid-template-columns: 21rem 1fr; gap: 24px 56px; align-items: start; max-width: 70rem; }
    .columns > * { margin: 0; }
    .columns > .notice { grid-column: span 2; }
    #profile { position: sticky; top: 24px; max-height: calc(100vh - 48px); overflow: auto; }
    .position { position: relative; }
    .position::before, .position:has(+ .position)::after {
      content: ''; position: absolute; top: 8px; left: -24px; width: 12px; height: 12px;
      background: var(--accent);
    }
    .position:has(+ .position)::after { left: -19px; width: 2px; height: calc(100% + 24px); }
  }
  @media print {
    body { display: block; min-height: 0; padding: 0; background: none; }
    footer, nav, nav + header, figcaption, figure + section, .button, li a, li::before, #contact { display: none; }
    li { padding: 6px 4px; break-inside: avoid; }
    .tab, .sheet div:has(+ ul) { break-after: avoid; }
    figure { margin: 0; }
    img { max-height: 96vh; object-fit: contain; border: 0; }
  }
`;

/** Inlined in every page, so that a page is one request. The colours are those of LOOK.md. */
export const STYLESHEET = (BASE_STYLES + SHEET_STYLES + CONTROL_STYLES + MEDIA_STYLES)
  .replace(/\s*([{};,>])\s*/g, '$1')
  .replaceAll(': ', ':')
  .replaceAll(';}', '}')
  .trim();
