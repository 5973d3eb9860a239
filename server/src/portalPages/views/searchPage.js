import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { getCompanyPath } from '@truckside/domain/portalLinks';
import { html } from 'hono/html';
import { renderCompanySummary } from './companyParts.js';
import { renderLayout } from './layout.js';

function renderResults(page, { items, nextCursor }) {
  if (items.length === 0)
    return html`<h2>${page.t('search.noMatchesTitle')}</h2>
      <p>${page.t('search.noMatches')}</p>`;
  const links = items.map(
    (company) =>
      html`<a class="card result" href="${page.buildLink(getCompanyPath(company.slug))}">
        <h2>${company.name}</h2>
        ${renderCompanySummary(page, company)}
      </a>`,
  );
  return html`${links} ${nextCursor && html`<p class="secondary">${page.t('search.moreMatches')}</p>`}`;
}

/** `results` is absent until the visitor has searched. */
export function renderSearchPage(page, { query, results }) {
  const { t } = page;
  const content = html`<form class="card" role="search" action="/">
      <input type="hidden" name="lang" value="${page.language}" />
      <div class="field">
        <label for="query">${t('search.label')}</label>
        <input id="query" name="query" type="search" value="${query}" maxlength="${MAX_NAME_LENGTH}" required />
      </div>
      <button class="button">${t('search.submit')}</button>
    </form>
    ${results && renderResults(page, results)}`;
  return renderLayout(page, { title: t('search.title'), headerDetails: html`<p>${t('search.prompt')}</p>`, content });
}
