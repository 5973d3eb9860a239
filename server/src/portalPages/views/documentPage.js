import { formatTotalRows, isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { calculateLineAmount, isPositiveAmount } from '@truckside/domain/money';
import { isAwaitingAnswer, summarizeDocument } from '@truckside/domain/portal';
import { getDocumentPath } from '@truckside/domain/portalLinks';
import { html } from 'hono/html';
import { createFormatter } from '../../formatter.js';
import { renderCompanyLayout, renderContactLinks, renderReviewLink } from './companyParts.js';
import { renderFormError, renderTextField } from './formFields.js';

function renderSummary({ t }, portalDoc, formatter) {
  const { type, number, title } = portalDoc;
  const { badge, finalTotal, details, answerText } = summarizeDocument(portalDoc, t, formatter);
  return html`<section class="card">
    <div class="row">
      <h2>${t(`document.title.${type}`, { number })}</h2>
      <span class="badge ${badge.tone}">${badge.label}</span>
    </div>
    <p>${title}</p>
    <div>
      <strong class="headline">${finalTotal.value}</strong>
      <p class="secondary">${finalTotal.label}</p>
    </div>
    <dl>
      ${details.map(
        ({ label, value }) =>
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
    ${answerText && html`<p class="notice ${badge.tone}">${answerText}</p>`}
  </section>`;
}

function renderLines({ t }, portalDoc, formatter) {
  const { formatDecimal, formatMoney } = formatter;
  const untaxedSuffix = isPositiveAmount(portalDoc.taxRate) && ` · ${t('document.untaxed')}`;
  const lineRows = portalDoc.lines.map(
    (line) =>
      html`<tr>
        <td>
          <p class="typed-text">${line.desc}</p>
          <p class="secondary">
            ${formatDecimal(line.qty)} × ${formatMoney(line.unitPrice)}${!line.taxable && untaxedSuffix}
          </p>
        </td>
        <td>${formatMoney(calculateLineAmount(line))}</td>
      </tr>`,
  );
  const totalRows = formatTotalRows(portalDoc, (key) => t(`document.totals.${key}`), formatter).map(
    ({ label, value }) =>
      html`<div class="row">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<section class="card">
    <table>
      <thead>
        <tr>
          <th scope="col">${t('document.item')}</th>
          <th scope="col">${t('document.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${lineRows}
      </tbody>
    </table>
    <dl class="totals">${totalRows}</dl>
  </section>`;
}

function renderTextCard(title, text, action) {
  return (
    (text || action) &&
    html`<section class="card">
      <h2>${title}</h2>
      <p class="typed-text">${text}</p>
      ${action}
    </section>`
  );
}

function renderPaymentCard({ t }, { paymentInstructions, paymentLink }) {
  const link =
    paymentLink && html`<a class="button" href="${paymentLink}" rel="noreferrer">${t('document.payOnline')}</a>`;
  return renderTextCard(t('document.howToPay'), paymentInstructions, link);
}

function renderAnswerForm(page, { version }, form) {
  const { t } = page;
  return html`<form class="card" method="post" enctype="multipart/form-data">
    <h2>${t('answer.title')}</h2>
    <input type="hidden" name="version" value="${version}" />
    ${renderTextField(page, form, 'name')}
    <button class="button" name="status" value="accepted">${t('answer.accept')}</button>
    <button class="button outlined" name="status" value="declined">${t('answer.decline')}</button>
  </form>`;
}

export function renderDocumentPage(page, { portalDoc, portalToken }, form) {
  const { t } = page;
  const { company, type, number } = portalDoc;
  const formatter = createFormatter(page.language, company);
  const content = [
    renderFormError(page, form),
    renderSummary(page, portalDoc, formatter),
    renderLines(page, portalDoc, formatter),
    renderTextCard(t('document.notes'), portalDoc.notes),
    isUnpaidInvoice(portalDoc) && renderPaymentCard(page, portalDoc),
    isAwaitingAnswer(portalDoc) && renderAnswerForm(page, portalDoc, form),
    html`<a class="button outlined" href="/portal/docs/${portalToken}/pdf?language=${page.language}"
      >${t('document.openPdf')}</a
    >`,
    portalDoc.canReview && renderReviewLink(page, getDocumentPath(portalToken)),
    renderContactLinks(page, company),
  ];
  return renderCompanyLayout(page, company, { title: t(`document.title.${type}`, { number }), content });
}
