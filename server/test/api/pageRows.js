import { portalPages } from '../../src/portalPages/pages.js';
import { inferSchema } from './badValues.js';
import { buildPageCases } from './cases/portal.js';

function describeParameters(location, values) {
  return Object.entries(values).map(([name, value]) => ({ in: location, name, schema: inferSchema(value) }));
}

/** Returns `{ name, operation, request }` for each web page and its form, in the shape of an OpenAPI operation. */
export function listPageRows(seed) {
  const pageCases = buildPageCases(seed);
  return portalPages.flatMap((page) => {
    const path = page.path.replace(/:(\w+)/g, '{$1}');
    const pageCase = pageCases[path];
    if (!pageCase)
      throw new Error(`Add a case for path "${path}" to buildPageCases in server/test/api/cases/portal.js`);

    const { params = {}, query, body, revealedMarkers } = pageCase;
    const request = { callers: ['anonymous'], params, query: { lang: 'es', ...query }, revealedMarkers };
    const parameters = [...describeParameters('path', params), ...describeParameters('query', request.query)];
    const pageRow = { name: `GET ${path}`, operation: { method: 'GET', path, parameters }, request };
    if (!page.submit) return [pageRow];

    const operation = { method: 'POST', path, parameters, isMultipart: true, bodySchema: inferSchema(body) };
    return [pageRow, { name: `POST ${path}`, operation, request: { ...request, body } }];
  });
}
