import { getCompanyPath } from '@truckside/domain/portalLinks';
import { html } from 'hono/html';
import { createFormatter } from '../../formatter.js';
import { renderCallLink, renderCompanyLayout, renderReviewLink, renderStars } from './companyParts.js';
import { renderRequestForm } from './requestForm.js';

function renderReviews(page, profile, source) {
  const { t } = page;
  const { formatInstantDate } = createFormatter(page.language, profile);
  const companyPath = getCompanyPath(profile.slug);
  const olderLink = page.buildLink(companyPath, { source, cursor: profile.nextCursor });
  const articles = profile.reviews.map(
    (review) =>
      html`<article class="review">
        <div class="row">
          <h3>${review.authorName}</h3>
          ${review.verified && html`<span class="badge success">${t('reviews.verified')}</span>`}
        </div>
        <p class="secondary">${renderStars(page, review.stars)} ${formatInstantDate(review.createdAt)}</p>
        <p class="typed-text">${review.text}</p>
      </article>`,
  );
  return html`<section id="reviews" class="card">
    <h2>${t('reviews.title')}</h2>
    <p id="review-posted" class="notice success">${t('reviews.posted')}</p>
    ${profile.hiddenReviewCount > 0 && html`<p class="secondary">${t('reviews.hiddenCount', { count: profile.hiddenReviewCount })}</p>`}
    ${renderReviewLink(page, companyPath)} ${articles}
    ${profile.nextCursor && html`<a class="button text" href="${olderLink}#reviews">${t('reviews.older')}</a>`}
  </section>`;
}

export function renderCompanyPage(page, { profile, source }, form) {
  const content = [renderRequestForm(page, form), renderCallLink(page, profile), renderReviews(page, profile, source)];
  return renderCompanyLayout(page, profile, { title: page.t('request.title'), content });
}
