import { getCompanyPath } from '@truckside/domain/portalLinks';
import { html } from 'hono/html';
import { createFormatter } from '../../formatter.js';
import { renderCompanyLayout, renderContactLinks, renderReviewLink } from './companyParts.js';

export function renderRequestStatusPage(page, { company, status, statusUrl, createdAt, unsavedPhotoCount }) {
  const { t } = page;
  const date = createFormatter(page.language, company).formatInstantDate(createdAt);
  const content = html`<section class="card">
      <p class="secondary">${t('status.title')} · ${t('status.sentOn', { date })}</p>
      <h2 class="headline">${t(`status.${status}.title`)}</h2>
      <p>${t(`status.${status}.message`)}</p>
      ${unsavedPhotoCount > 0 && html`<p class="notice warning">${t('status.unsavedPhotos')}</p>`}
      ${status === 'completed' && renderReviewLink(page, getCompanyPath(company.slug))}
    </section>
    <section class="card">
      <p class="secondary">${t('status.keepLink')}</p>
      <a href="${statusUrl}">${statusUrl}</a>
    </section>
    ${renderContactLinks(page, company)}`;
  return renderCompanyLayout(page, company, { title: t('status.title'), content });
}
