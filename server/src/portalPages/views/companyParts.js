import { formatPhoneNumber } from '@truckside/domain/phoneNumbers';
import { describeCompany, describeRating } from '@truckside/domain/portal';
import { getCompanyPath } from '@truckside/domain/portalLinks';
import { MAX_STARS } from '@truckside/domain/reviews';
import { html } from 'hono/html';
import { renderLayout } from './layout.js';

export function renderStars({ t }, stars) {
  const symbols = '★'.repeat(Math.round(stars)).padEnd(MAX_STARS, '☆');
  return html`<span class="stars" role="img" aria-label="${t('reviews.stars', { count: stars })}">${symbols}</span>`;
}

export function renderCompanySummary(page, company) {
  return html`<p>${describeCompany(company)}</p>
    <p>${company.averageStars && renderStars(page, company.averageStars)} ${describeRating(company, page.t)}</p>`;
}

export function renderCompanyLayout(page, company, { title, content }) {
  const headerDetails = renderCompanySummary(page, company);
  return renderLayout(page, { title: `${company.name} · ${title}`, heading: company.name, headerDetails, content });
}

export function renderCallLink({ t }, { phone, country }) {
  return (
    phone &&
    html`<a class="button text" href="tel:${phone}"
      >${t('company.call', { phone: formatPhoneNumber(phone, country) })}</a
    >`
  );
}

export function renderContactLinks(page, company) {
  return html`${renderCallLink(page, company)}
    <a class="button text" href="${page.buildLink(getCompanyPath(company.slug))}">${page.t('company.open')}</a>`;
}

/** `parentPath` is the company's page, or an invoice's for a verified review. */
export function renderReviewLink(page, parentPath) {
  return html`<a class="button outlined" href="${page.buildLink(`${parentPath}/review`)}"
    >${page.t('reviews.write')}</a
  >`;
}
