import { IMAGE_MIME_TYPES, MAX_PHOTO_EDGE_PIXELS } from '@truckside/domain/media';
import { MAX_REQUEST_PHOTO_COUNT } from '@truckside/domain/requests';
import { html } from 'hono/html';
import { renderFieldError, renderFormError, renderTextField } from './formFields.js';

const TEXT_FIELDS = ['name', 'phone', 'address', 'details'];
const ACCEPTED_TYPES = IMAGE_MIME_TYPES.join(',');

/** assets/requestForm.js replaces the plain file input with these templates. */
function renderScriptTemplates(page) {
  const { t } = page;
  return html`<template id="photo-picker-template">
      <p
        class="secondary"
        aria-live="polite"
        data-text="${t('request.photos', { photoCount: '#', max: MAX_REQUEST_PHOTO_COUNT })}"
      ></p>
      <div class="photo-grid">
        <label class="add-photo"
          >${t('request.addPhotos')}<input type="file" accept="${ACCEPTED_TYPES}" multiple
        /></label>
      </div>
    </template>
    <template id="photo-template">
      <div class="photo"><img alt="" /><button type="button" aria-label="${t('request.removePhoto')}">×</button></div>
    </template>
    <template id="unreachable-template">${renderFormError(page, { error: { code: 'unreachable' } })}</template>
    <template id="corrupt-file-template">${renderFormError(page, { error: { code: 'corrupt_file' } })}</template>
    <template id="too-many-photos-template">${renderFormError(page, { error: { code: 'too_many_photos' } })}</template>
    <script type="module" src="/assets/requestForm.js"></script>`;
}

export function renderRequestForm(page, form) {
  const { t } = page;
  return html`<form
      id="request-form"
      class="card"
      method="post"
      enctype="multipart/form-data"
      data-max-photo-count="${MAX_REQUEST_PHOTO_COUNT}"
      data-max-edge-pixels="${MAX_PHOTO_EDGE_PIXELS}"
    >
      <h2>${t('request.title')}</h2>
      <div id="request-fields" class="stack">
        <input type="hidden" name="submissionId" value="${form.values.submissionId}" />
        ${TEXT_FIELDS.map((name) => renderTextField(page, form, name))} ${renderFormError(page, form)}
      </div>
      <div id="photo-field" class="stack">
        <label class="secondary" for="photos">${t('request.photoLimit', { max: MAX_REQUEST_PHOTO_COUNT })}</label>
        <input id="photos" name="photos" type="file" accept="${ACCEPTED_TYPES}" multiple />
        ${renderFieldError(page, form, 'photos')}
        ${form.error && html`<p class="notice warning">${t('request.choosePhotosAgain')}</p>`}
      </div>
      <button type="submit" class="button" data-busy-text="${t('request.sending')}">${t('request.submit')}</button>
    </form>
    ${renderScriptTemplates(page)}`;
}
