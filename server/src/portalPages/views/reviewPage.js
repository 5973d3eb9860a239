import { STAR_VALUES } from '@truckside/domain/reviews';
import { html } from 'hono/html';
import { renderCompanyLayout, renderContactLinks } from './companyParts.js';
import { renderFieldError, renderFormError, renderTextField } from './formFields.js';

function renderStarsField(page, form) {
  const options = STAR_VALUES.map(
    (stars) =>
      html`<label>
        <input
          type="radio"
          name="stars"
          value="${stars}"
          aria-label="${page.t('reviews.stars', { count: stars })}"
          required
          ${form.values.stars === String(stars) && 'checked'}
        />
      </label>`,
  );
  return html`<fieldset>
    <legend class="secondary">${page.t('fields.stars')}</legend>
    <div class="star-options">${options}</div>
    ${renderFieldError(page, form, 'stars')}
  </fieldset>`;
}

export function renderReviewPage(page, { company }, form) {
  const { t } = page;
  const content = html`<form class="card" method="post" enctype="multipart/form-data">
      <h2>${t('reviews.write')}</h2>
      <input type="hidden" name="submissionId" value="${form.values.submissionId}" />
      ${renderStarsField(page, form)} ${renderTextField(page, form, 'text')}
      ${renderTextField(page, form, 'authorName')}
      <p class="secondary">${t('reviews.publicNotice')}</p>
      ${renderFormError(page, form)}
      <button class="button">${t('reviews.submit')}</button>
    </form>
    ${renderContactLinks(page, company)}`;
  return renderCompanyLayout(page, company, { title: t('reviews.write'), content });
}
