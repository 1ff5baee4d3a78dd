/** Colours, type and the page frame. The colours are the app's. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --navy: #0A1628; --navy-card: #1A2F4A; --on-navy: #FFFFFF; --on-navy-muted: #B8C5D6; --gold: #D4AF37;
  --page: #F7F4EC; --card: #FFFFFF; --border: #E9E4D6; --line: #7C8AA0; --cover: var(--navy);
  --text: #0A1628; --muted: #56667C; --accent: #7A6010; --danger: #B71C1C;
  --male: #1565C0; --female: #AD1457; --other: #006D7A;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0A1628; --card: #1A2F4A; --border: #2A3F5A; --line: #5079AC; --cover: var(--navy-card);
    --text: #FFFFFF; --muted: #B8C5D6; --accent: #D4AF37; --danger: #FF8585;
    --male: #5899DC; --female: #E16FA3; --other: #00BCD4;
  }
}

*, ::before, ::after { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1.125rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
h1 { font-size: clamp(1.75rem, 5vw, 2.5rem); line-height: 1.15; letter-spacing: -0.01em; text-wrap: balance; }
h2 { margin-bottom: 12px; color: var(--accent); font-size: 0.95rem; letter-spacing: 0.08em; text-transform: uppercase; }
h3 { font-size: inherit; }
b, h3 { font-weight: 600; }
ul { padding: 0; list-style: none; }
a { color: var(--accent); text-underline-offset: 3px; text-decoration-thickness: 1px; }
a:active, button:active { opacity: 0.7; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
small { display: block; color: var(--muted); font-size: 0.95rem; }
.muted { color: var(--muted); }
.error { color: var(--danger); }
.card { padding: 20px; border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
.prose p { max-width: 70ch; }
.prose p + p { margin-top: 0.6em; }

input, button { min-width: 0; min-height: 52px; padding: 0 16px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--line); background: var(--card); color: var(--text); }
button { padding: 0 22px; border: 0; background: var(--gold); color: var(--navy); font-weight: 600; cursor: pointer; }
label { font-weight: 600; }
.button {
  display: inline-flex; align-items: center; min-height: 48px; margin-top: 14px; padding: 4px 20px;
  border: 1px solid; border-radius: 24px; font-size: 1rem; font-weight: 600; text-decoration: none;
}
.search { display: grid; grid-template-columns: 1fr auto; gap: 8px; width: 100%; max-width: 520px; text-align: left; }
.search label { grid-column: 1 / -1; }

.container { width: 100%; max-width: 1040px; margin: 0 auto; padding: 0 20px; }
main.container { display: flex; flex: 1; flex-direction: column; gap: 32px; padding-block: 28px 48px; }
.masthead, .cover { --accent: var(--gold); color: var(--on-navy); }
.masthead { padding: 10px 0 12px; border-bottom: 2px solid var(--gold); background: var(--navy); }
.masthead .container { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 6px 24px; }
.masthead a { display: flex; align-items: center; min-height: 44px; font-weight: 600; text-decoration: none; }
.brand { gap: 10px; font-size: 1.2rem; line-height: 1.2; }
.brand img { width: 34px; }
.menu { display: flex; flex-wrap: wrap; gap: 6px; }
.menu a {
  flex: auto; justify-content: center; padding: 0 12px; border-radius: 22px;
  background: var(--navy-card); color: var(--on-navy); font-size: 0.95rem;
}
.menu a[aria-current="true"] { background: var(--gold); color: var(--navy); }
footer { padding: 24px 20px; border-top: 1px solid var(--border); color: var(--muted); font-size: 0.95rem; text-align: center; }

.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr)); gap: 32px; }
.columns:empty { display: none; }
.columns > div { display: flex; flex-direction: column; gap: 32px; }
.heading p { margin-top: 8px; }
.notice { display: grid; gap: 16px; width: 100%; max-width: 460px; margin: auto; padding: 32px 20px; text-align: center; }
.notice img { justify-self: center; width: 88px; }
.notice form { display: grid; gap: 12px; margin-top: 8px; text-align: left; }

@media print {
  .masthead, .search, .pager, .button { display: none; }
}
`;
