import type { Locale } from '../../i18n/locale';
import { SITE_SECTIONS } from '../site-format';
import { html, memoizeHtml, type Content, type Html } from './html';
import { MENU_PAGES, type Page, type PageContext } from './page';

interface DocumentOptions {
  title: string;
  language: string;
  allowsIndexing: boolean;
}

function renderDocument(
  { title, language, allowsIndexing }: DocumentOptions,
  body: Content,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!allowsIndexing && html`<meta name="robots" content="noindex, nofollow" />`}
        <title>${title}</title>
        <link rel="stylesheet" href="style.css" />
        <link rel="icon" href="icon.svg" />
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

function renderMenu({ home, t }: PageContext, currentPage?: Page['menuPage']): Html {
  const absentPages: string[] = SITE_SECTIONS.filter((section) => !home.sections.includes(section));
  const links = MENU_PAGES.filter((name) => !absentPages.includes(name)).map(
    (name) =>
      html`<a href="${name}.html" aria-current="${String(name === currentPage)}"
        >${t(`site:${name}.title`)}</a
      >`,
  );
  return html`<nav class="menu" aria-label="${t('site:menu')}">${links}</nav>`;
}

/** Person pages, which are nearly all of a site, highlight no entry. */
const renderPlainMenu = memoizeHtml(renderMenu);

export function renderLayout(context: PageContext, { title, menuPage, content }: Page): string {
  const { home, t, allowsIndexing } = context;
  return renderDocument(
    {
      title: title ? `${title} · ${home.title}` : home.title,
      language: home.language,
      allowsIndexing,
    },
    html`<header class="masthead">
        <div class="container">
          <a class="brand" href="index.html"><img src="icon.svg" alt="" />${home.title}</a>
          ${menuPage ? renderMenu(context, menuPage) : renderPlainMenu(context)}
        </div>
      </header>
      <main class="container">${content}</main>
      <footer>
        ${home.authorName && html`<p>${t('site:author', { name: home.authorName })}</p>`}
        <p>${t('site:credit')}</p>
      </footer>`,
  );
}

/** Renders a page that shows nothing of the site, not even its title. */
function renderNotice({ language }: Locale, title: string, content: Content): string {
  return renderDocument(
    { title, language, allowsIndexing: false },
    html`<main class="notice">
      <img src="icon.svg" alt="" />
      <h1>${title}</h1>
      ${content}
    </main>`,
  );
}

/** The form posts to the page's own address. */
export function renderPasswordPage(
  locale: Locale,
  error?: 'wrongPassword' | 'rateLimited',
): string {
  const { t } = locale;
  return renderNotice(
    locale,
    t('site:password.title'),
    html`<p class="muted">${t('site:password.message')}</p>
      <form class="card" method="post">
        <label for="password">${t('site:password.label')}</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="current-password"
          required
        />
        ${error && html`<p class="error" role="alert">${t(`site:password.${error}`)}</p>`}
        <button>${t('site:password.action')}</button>
      </form>`,
  );
}

export function renderMissingSitePage(locale: Locale): string {
  const { t } = locale;
  return renderNotice(
    locale,
    t('site:missingSite.title'),
    html`<p class="muted">${t('site:missingSite.message')}</p>`,
  );
}
