import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSentEstimate } from '../../../test/financialDocFixtures.js';
import { createClient, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { createJpeg, EXECUTABLE_BYTES, getStorageUsedBytes } from '../../../test/mediaFixtures.js';
import { fillStorage, setStorageQuota } from '../../../test/planFixtures.js';
import {
  createPhoneNumber,
  createPortalRequest,
  createVisitor,
  sendPortalRequest,
} from '../../../test/portalFixtures.js';
import { countResponses, createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';

let app;
let owner;
let phone;

beforeEach(async () => {
  app = createTestApp();
  owner = await createOwner(app);
  phone = createPhoneNumber();
});

describe('clients', () => {
  test('an unknown phone creates a client', async () => {
    const { clientId } = await createPortalRequest(owner, { phone });

    expect(await owner.get(`/clients/${clientId}`)).toMatchObject({ name: 'Jordan Whitfield', phone });
  });

  test('a known phone attaches the request as typed, and leaves the client unchanged', async () => {
    const client = await createClient(owner, { phone });

    const request = await createPortalRequest(owner, { phone: phone.slice(2) });

    expect(request).toMatchObject({ clientId: client.id, name: 'Jordan Whitfield', address: '92 Orchard Ln' });
    expect(await owner.get(`/clients/${client.id}`)).toEqual(client);
  });

  test("the receipt and the status reveal neither the client nor the client's documents", async () => {
    const client = await createClient(owner, { phone });
    const { body: receipt } = await sendPortalRequest(owner, { phone });
    const estimate = await createSentEstimate(owner, { clientId: client.id, requestId: receipt.id });

    const status = await createVisitor(owner).get(`/portal/requests/${receipt.statusToken}`);

    expect(status.status).toBe('estimated');
    for (const secret of [client.id, client.name, client.address, estimate.portalToken]) {
      expect(JSON.stringify([receipt, status])).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  test('the sixth request in a day from one number is refused, however the number is spelled', async () => {
    const [prefix, line] = [phone.slice(5, 8), phone.slice(8)];
    const spellings = [
      phone,
      `503${prefix}${line}`,
      `(503) ${prefix}-${line}`,
      `1-503-${prefix}-${line}`,
      `503.${prefix}.${line}`,
    ];
    for (const spelling of spellings) await createPortalRequest(owner, { phone: spelling });

    const response = await sendPortalRequest(owner, { phone: `+1 503 ${prefix} ${line}` });

    expectApiError(response, 429, 'request_limit_reached');
    expect(response.headers.get('Retry-After')).toBe('86400');
  });

  test('the window rolls: each request frees one slot after 24 hours', async () => {
    await sendPortalRequest(owner, { phone });
    app.setCurrentTime('2027-03-02T06:00:00Z');
    await runConcurrently(4, () => sendPortalRequest(owner, { phone }));
    app.setCurrentTime('2027-03-02T18:00:00Z');

    expect(countResponses(await runConcurrently(2, () => sendPortalRequest(owner, { phone })), 201)).toBe(1);
  });

  test('concurrent requests to two companies share the limit', async () => {
    const owners = [owner, await createOwner(app)];

    const responses = await runConcurrently(8, (index) => sendPortalRequest(owners[index % 2], { phone }));

    expect(countResponses(responses, 201)).toBe(5);
  });

  test('an IP address that has used its limit is refused with any phone', async () => {
    await sendPortalRequest(owner);
    await queryRows('update rate_limits set points = 100 where key = $1', [
      `portal_write:${app.dependencies.getClientAddress()}`,
    ]);

    expectApiError(await sendPortalRequest(owner), 429, 'rate_limited');
  });
});

describe('repeated submissions', () => {
  test('a double tap makes one request with one copy of its photo', async () => {
    const [fields, photos] = [{ id: randomUUID(), phone }, [await createJpeg()]];

    const responses = await runConcurrently(2, () => sendPortalRequest(owner, fields, photos));

    expect(responses[1].body).toEqual(responses[0].body);
    expect((await owner.get('/requests')).items).toMatchObject([{ photoIds: [expect.any(String)] }]);
  });

  test('different text under a used id is saved as another request', async () => {
    const { id } = await createPortalRequest(owner, { phone });

    await sendPortalRequest(owner, { id, phone, details: 'Also trim the hedge' });

    expect((await owner.get('/requests')).items).toHaveLength(2);
  });
});

describe('photos', () => {
  /** Leaves one unopened photo, and a quota of which it takes exactly a fifth. */
  async function fillUnopenedQuota() {
    const request = await createPortalRequest(owner, {}, [await createJpeg()]);
    const quotaBytes = 5 * (await getStorageUsedBytes(owner));
    await setStorageQuota(queryRows, owner, quotaBytes);
    return request;
  }

  test('are resized by the server', async () => {
    const { id } = await createPortalRequest(owner, {}, [await createJpeg(4096, 1024)]);

    const { items } = await owner.get(`/media?ownerType=request&ownerId=${id}`);

    expect(items).toMatchObject([{ width: 2048, height: 512, uploadedBy: 'client' }]);
  });

  test.each([
    [10, 201],
    [11, 422],
  ])('%i photos get status %i', async (photoCount, expectedStatus) => {
    const response = await sendPortalRequest(owner, {}, Array(photoCount).fill(await createJpeg()));

    expect(response.status).toBe(expectedStatus);
  });

  test('a file that is not an image is refused', async () => {
    expectApiError(await sendPortalRequest(owner, {}, [EXECUTABLE_BYTES]), 422, 'unsupported_file_type');
  });

  test('full storage saves the request with an unsavedPhotoCount instead of photos', async () => {
    await fillStorage(queryRows, owner);

    const { body: receipt } = await sendPortalRequest(owner, {}, [await createJpeg()]);

    expect(receipt.unsavedPhotoCount).toBe(1);
    expect(await owner.get(`/requests/${receipt.id}`)).toMatchObject({ photoIds: [], unsavedPhotoCount: 1 });
  });

  test('those of unopened requests take at most a fifth of the quota', async () => {
    await fillUnopenedQuota();

    expect((await createPortalRequest(owner, {}, [await createJpeg()])).photoIds).toEqual([]);
  });

  test("an opened request's photos do not count toward that fraction", async () => {
    const { id } = await fillUnopenedQuota();
    await owner.post(`/requests/${id}/open`);

    expect((await createPortalRequest(owner, {}, [await createJpeg()])).photoIds).toHaveLength(1);
  });
});

test('a disabled portal takes no request', async () => {
  await owner.patch('/company', { portalEnabled: false });

  expectApiError(await sendPortalRequest(owner), 404, 'link_unavailable');
});
