import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH } from '@truckside/domain/reviews';
import { html } from 'hono/html';

/** @typedef {{ values: Record<string, string>, error?: import('../../errors.js').ApiError }} FormState */

const nameAttributes = html`autocomplete="name" maxlength="${MAX_NAME_LENGTH}"`;

const FIELD_DEFINITIONS = {
  name: { attributes: nameAttributes },
  authorName: { attributes: nameAttributes, textKey: 'name' },
  phone: { attributes: html`type="tel" autocomplete="tel"` },
  address: { attributes: html`autocomplete="street-address" maxlength="${MAX_ADDRESS_LENGTH}"` },
  details: { attributes: html`maxlength="${MAX_TEXT_LENGTH}"`, isMultiline: true },
  text: { attributes: html`minlength="${MIN_REVIEW_LENGTH}" maxlength="${MAX_REVIEW_LENGTH}"`, isMultiline: true },
};

function isFieldInvalid(form, name) {
  return Boolean(form.error?.fields?.[name]);
}

export function renderFieldError({ t }, form, name, textKey = name) {
  return html`<p id="${name}-error" class="field-error">
    ${isFieldInvalid(form, name) && t(`fieldErrors.${textKey}`)}
  </p>`;
}

/** @param {FormState} form */
export function renderTextField(page, form, name) {
  const { attributes, isMultiline, textKey = name } = FIELD_DEFINITIONS[name];
  const errorAttributes = isFieldInvalid(form, name) && html`aria-invalid="true" aria-describedby="${name}-error"`;
  const allAttributes = html`id="${name}" name="${name}" required ${attributes} ${errorAttributes}`;
  const control = isMultiline
    ? html`<textarea rows="4" ${allAttributes}>${form.values[name]}</textarea>`
    : html`<input value="${form.values[name]}" ${allAttributes} />`;
  return html`<div class="field">
    <label for="${name}">${page.t(`fields.${textKey}`)}</label>
    ${control} ${renderFieldError(page, form, name, textKey)}
  </div>`;
}

export function renderFormError(page, { error }) {
  return error && html`<p class="notice danger" role="alert" tabindex="-1" autofocus>${page.translateError(error)}</p>`;
}
