import { html } from 'hono/html';

/** `headerDetails` go under `heading`, in the navy header. */
export function renderLayout(page, { title, heading = title, headerDetails, content }) {
  const { t, otherLanguage } = page;
  return html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/assets/portal.css" />
        <link rel="stylesheet" href="/assets/forms.css" />
      </head>
      <body>
        <header>
          <h1>${heading}</h1>
          ${headerDetails}
        </header>
        <main>${content}</main>
        <footer>
          <a href="${page.buildLink('/')}">Truckside</a>
          <a href="${page.otherLanguageLink}" lang="${otherLanguage}" hreflang="${otherLanguage}"
            >${t('page.otherLanguage')}</a
          >
        </footer>
      </body>
    </html>`;
}

export function renderErrorPage(page, error) {
  const { t } = page;
  const content = html`<section class="card">
    <p>${page.translateError(error)}</p>
    <a class="button outlined" href="${page.buildLink('/')}">${t('search.title')}</a>
  </section>`;
  return renderLayout(page, { title: t('page.errorTitle'), content });
}
