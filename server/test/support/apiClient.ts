/** An HTTP client for tests. It imports no server code, so the app's tests use it too. */

async function readBody(response) {
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return isJson ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer());
}

export function createApiClient(serverUrl, accessToken = null) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }
  return {
    request,
    get: (path) => request('GET', path),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
  };
}

/** Returns the body of a response that a test's set-up depends on. */
export function requireSuccess({ status, body }) {
  if (status >= 300)
    throw new Error(`Set-up request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function signInClient(serverUrl, { email, password }) {
  const session = requireSuccess(
    await createApiClient(serverUrl).post('/auth/login', { email, password }),
  );
  return { ...createApiClient(serverUrl, session.accessToken), ...session };
}
