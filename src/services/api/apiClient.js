import { create } from 'axios';
import { AppError } from '@utils/errors';

/** @typedef {import('./schema').components['schemas']} ApiSchemas */

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

function isJsonObject(value) {
  return typeof value === 'object' && value !== null;
}

function describeRequest({ method = 'GET', url }) {
  return `${method} ${url}`;
}

function createResponseError(config, { status, data }) {
  if (typeof data?.error?.code === 'string') {
    return new AppError(data.error.code, data.error.message, { status, fields: data.error.fields });
  }
  const message = `${describeRequest(config)} returned status ${status} with a body that is not the API's`;
  return new AppError('unreachable', message);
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

  function fetchResponse(config) {
    return httpClient.request(config).catch((error) => {
      throw new AppError('unreachable', `${describeRequest(config)} got no response: ${error.message}`);
    });
  }

  /**
   * Returns the response body. Throws an AppError with the server's code, or with `unreachable` when there is no
   * response or the response is not from our server (a Wi-Fi login page, a proxy's error page).
   *
   * @param {import('axios').AxiosRequestConfig & { idempotencyKey?: string }} request
   */
  async function sendRequest({ idempotencyKey, ...config }) {
    const headers = { ...config.headers, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) };
    const response = await fetchResponse({ ...config, headers });
    if (response.status < 300 && isJsonObject(response.data)) return response.data;
    throw createResponseError(config, response);
  }

  /** Returns the `{ bytes, headers }` of a file of type `mime`. Unlike a native download, it throws a refusal's code. */
  async function fetchFile({ mime, ...config }) {
    const { status, headers, data } = await fetchResponse({ ...config, responseType: 'arraybuffer' });
    const bytes = new Uint8Array(data);
    const contentType = headers.get('Content-Type') ?? '';
    if (status < 300 && contentType.startsWith(mime)) return { bytes, headers };
    const body = contentType.startsWith('application/json') ? JSON.parse(new TextDecoder().decode(bytes)) : null;
    throw createResponseError(config, { status, data: body });
  }

  /** Returns the `{ uri, headers }` of a route that serves a file, for an image or a download. */
  const getFileSource = (path) => ({ uri: httpClient.getUri({ url: path }), headers: sessionHeaders });

  return { sendRequest, fetchFile, getFileSource };
}
