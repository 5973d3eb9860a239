import { create } from 'axios';
import { AppError } from '@utils/errors';

/** @typedef {import('./schema').components['schemas']} ApiSchemas */

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

function isJsonObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Creates the API client of one session. `token` is fixed, so one member's requests never carry another's token. */
export function createApiClient({ apiUrl, token }) {
  const sessionHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const httpClient = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    headers: sessionHeaders,
    validateStatus: () => true,
  });

  /**
   * Returns the response body. Throws an AppError with the server's code, or with `unreachable` when there is no
   * response or the response is not from our server (a Wi-Fi login page, a proxy's error page).
   *
   * @param {import('axios').AxiosRequestConfig & { idempotencyKey?: string }} request
   */
  async function sendRequest({ idempotencyKey, ...config }) {
    const description = `${config.method ?? 'GET'} ${config.url}`;
    const headers = { ...config.headers, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) };
    const { status, data } = await httpClient.request({ ...config, headers }).catch((error) => {
      throw new AppError('unreachable', `${description} got no response: ${error.message}`);
    });

    if (status < 300 && isJsonObject(data)) return data;
    if (typeof data?.error?.code === 'string') {
      throw new AppError(data.error.code, data.error.message, { status, fields: data.error.fields });
    }
    throw new AppError('unreachable', `${description} returned status ${status} with a body that is not the API's`);
  }

  /** Returns the `{ uri, headers }` of a route that serves a file, for an image or a download. */
  const getFileSource = (path) => ({ uri: httpClient.getUri({ url: path }), headers: sessionHeaders });

  return { sendRequest, getFileSource };
}
