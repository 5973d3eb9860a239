/**
 * Creates an API client for seed data and tests. `send` returns `{ status, headers, body }` for any response; `get`,
 * `post`, `patch` and `delete` return the body of a success and throw on an error. A request body is JSON or FormData;
 * a response body is JSON or a Buffer.
 *
 * @param {(path: string, init: RequestInit) => Promise<Response>} fetchPath
 * @param {string} [token]
 */
export function createApiSession(fetchPath, token) {
  async function sendRequest(method, path, body, headers) {
    // The app's tests run in another realm, where instanceof FormData is false.
    const isJsonRequest = body !== undefined && body?.[Symbol.toStringTag] !== 'FormData';
    const response = await fetchPath(path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJsonRequest && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get('Content-Type')?.startsWith('application/json');
    const responseBody = isJsonResponse ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async function fetchResponseBody(method, path, body, headers) {
    const response = await sendRequest(method, path, body, headers);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    token,
    fetchPath,
    send: sendRequest,
    get: (path) => fetchResponseBody('GET', path),
    post: (path, body, headers) => fetchResponseBody('POST', path, body, headers),
    patch: (path, body, headers) => fetchResponseBody('PATCH', path, body, headers),
    delete: (path) => fetchResponseBody('DELETE', path),
  };
}

/** Signs in with a test login. The session also has `email`, `member` and `company`. */
export async function signInAs(fetchPath, email) {
  const { token, member, company } = await createApiSession(fetchPath).post('/auth/google', {
    idToken: `dev:${email}`,
  });
  return { ...createApiSession(fetchPath, token), email, member, company };
}

/** Signs in as `email` and creates a company. */
export async function signUpOwner(fetchPath, email, companyFields) {
  const session = await signInAs(fetchPath, email);
  return { ...session, ...(await session.post('/companies', companyFields)) };
}

/** Invites a member as `admin`, then signs in as `email` and accepts the invite. */
export async function signUpEmployee(admin, email, memberFields) {
  const { inviteCode } = await admin.post('/members', memberFields);
  const session = await signInAs(admin.fetchPath, email);
  return { ...session, ...(await session.post('/invites/accept', { inviteCode })) };
}
