import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSentEstimate, createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createOwner, runConcurrently } from '../../../test/fixtures.js';
import { createVisitor, sendReview } from '../../../test/portalFixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

let owner;
let uniqueWord;

beforeEach(async () => {
  uniqueWord = randomUUID().slice(-12);
  owner = await createOwner(createTestApp(), { name: `Jardín Muñoz ${uniqueWord}`, city: 'San José' });
});

function searchCompanies(text, parameters) {
  const query = new URLSearchParams({ query: `${text} ${uniqueWord}`, ...parameters });
  return createVisitor(owner).get(`/portal/companies?${query}`);
}

function getProfile() {
  return createVisitor(owner).get(`/portal/companies/${owner.company.slug}`);
}

describe('search', () => {
  test.each(['JARDIN munoz', 'san jose', 'MUÑOZ, San José'])('"%s" finds the company', async (text) => {
    expect((await searchCompanies(text)).items).toMatchObject([{ slug: owner.company.slug }]);
  });

  test('a wildcard character is matched literally', async () => {
    expect((await searchCompanies('%')).items).toEqual([]);
  });

  test('a disabled portal is not listed', async () => {
    await owner.patch('/company', { portalEnabled: false });

    expect((await searchCompanies('jardin')).items).toEqual([]);
  });

  test('nextCursor leads to the remaining companies', async () => {
    await createOwner(owner, { name: `Alder Lawn ${uniqueWord}` });
    const { nextCursor } = await searchCompanies('', { limit: 1 });

    const page = await searchCompanies('', { limit: 1, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ slug: owner.company.slug }], nextCursor: null });
  });
});

describe('reviews', () => {
  test.each([
    [9, 422],
    [10, 201],
    [1_000, 201],
    [1_001, 422],
  ])('a text of %i characters gets status %i', async (length, expectedStatus) => {
    expect((await sendReview(owner, { text: 'x'.repeat(length) })).status).toBe(expectedStatus);
  });

  test.each([0, 4.5, 6])('%d stars are refused', async (stars) => {
    expectApiError(await sendReview(owner, { stars }), 422, 'invalid_input');
  });

  test('the rating is the average to one decimal place', async () => {
    for (const stars of [5, 5, 4]) await sendReview(owner, { stars });

    expect(await getProfile()).toMatchObject({ averageStars: 4.7, reviewCount: 3 });
  });

  test('a hidden review appears only in the hidden count', async () => {
    const { body: review } = await sendReview(owner, { stars: 1 });

    await owner.patch(`/reviews/${review.id}`, { hidden: true });

    expect(await getProfile()).toMatchObject({ reviews: [], averageStars: null, reviewCount: 0, hiddenReviewCount: 1 });
  });

  test('the company cannot change a review', async () => {
    const { body: review } = await sendReview(owner, { stars: 1 });

    expectApiError(
      await owner.send('PATCH', `/reviews/${review.id}`, { hidden: false, stars: 5 }),
      422,
      'invalid_input',
    );
  });

  test('a double tap makes one review', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(2, () => sendReview(owner, { id }));

    expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
    expect((await getProfile()).reviewCount).toBe(1);
  });

  test('one IP address can post 10 unverified reviews of a company in a day', async () => {
    await runConcurrently(10, () => sendReview(owner));

    expectApiError(await sendReview(owner), 429, 'rate_limited');
  });

  test("an invoice's link allows one verified review", async () => {
    const { portalToken } = await createSentInvoice(owner);

    expect((await sendReview(owner, { portalToken })).body.verified).toBe(true);
    expectApiError(await sendReview(owner, { portalToken }), 409, 'invoice_already_reviewed');
  });

  test.each([
    ['an estimate', () => createSentEstimate(owner)],
    ["another company's invoice", async () => createSentInvoice(await createOwner(owner))],
  ])('the link of %s verifies no review', async (description, createDocument) => {
    const { portalToken } = await createDocument();

    expectApiError(await sendReview(owner, { portalToken }), 404, 'link_unavailable');
  });
});
