import { readFileSync } from 'node:fs';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation in openapi.json, by operationId. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId, parameters = [] }]) => [
      operationId,
      {
        method: method.toUpperCase(),
        path,
        queryNames: parameters
          .filter((parameter) => parameter.in === 'query')
          .map(({ name }) => name),
      },
    ]),
  ),
);

function encodeBody({ json, csv, form }) {
  if (form) {
    const body = new FormData();
    for (const [name, value] of Object.entries(form)) body.append(name, value);
    return { body };
  }
  if (csv !== undefined) return { body: String(csv), headers: { 'Content-Type': 'text/csv' } };
  return { body: JSON.stringify(json), headers: { 'Content-Type': 'application/json' } };
}

/** `request` holds `params` and `query`, and a body as `json`, `csv` or `form`. */
export async function sendOperation(server, { accessToken }, operationId, request) {
  const { method, path } = OPERATIONS[operationId];
  const url = new URL(server.url);
  url.pathname = path.replace(/{(\w+)}/g, (_match, name) => request.params?.[name]);
  url.search = new URLSearchParams({ ...request.query }).toString();
  const { body, headers } = encodeBody(request);
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    body,
  });
  const { status, ok: isAccepted } = response;
  return {
    status,
    isAccepted,
    isAcceptedWrite: isAccepted && method !== 'GET',
    text: await response.text(),
  };
}

function isContainer(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

/** Returns every value nested in `container`, with its dotted path. */
export function listFields(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { path: key, value },
    ...(isContainer(value) ? listFields(value) : []).map((field) => ({
      ...field,
      path: `${key}.${field.path}`,
    })),
  ]);
}

export function getField(container, path) {
  return path.split('.').reduce((value, key) => value[key], container);
}

/** Returns a copy of `container` with `value` at the dotted `path`. */
export function replaceField(container, path, value) {
  const [key, ...nestedKeys] = path.split('.');
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    nestedKeys.length > 0 ? replaceField(container[key], nestedKeys.join('.'), value) : value;
  return copy;
}
