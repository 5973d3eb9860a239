import { buildAccountCases } from './account.js';
import { buildOfficeCases } from './office.js';
import { buildPortalCases } from './portal.js';
import { buildTimeAndPayCases } from './timeAndPay.js';
import { buildWorkCases } from './work.js';

/**
 * A valid request for one operation. `callers` states the product's rule; never derive it from the route's `access`.
 *
 * @typedef {object} OperationCase
 * @property {string[]} callers Those for whom the request succeeds. All others must be refused.
 * @property {object} [params] Path parameters. A record supplies its `id`.
 * @property {object} [query]
 * @property {object} [body] Holds every nested object and reference that is valid together, since tests vary each one.
 * @property {string[]} [refusalCodes] Error codes that are refusals although their status is not 401, 403 or 404.
 * @property {string[]} [refusalTables] Tables that record a member's refused request.
 * @property {string[]} [revealedMarkers] Markers that the holder of the request's link may read.
 */

/** @returns {Record<string, OperationCase[]>} Keyed by operationId. A case file gives one case, or an array of them. */
export function buildOperationCases(seed) {
  const builders = [buildAccountCases, buildOfficeCases, buildPortalCases, buildTimeAndPayCases, buildWorkCases];
  const entries = builders.flatMap((buildCases) => Object.entries(buildCases(seed)));
  return Object.fromEntries(entries.map(([operationId, cases]) => [operationId, [cases].flat()]));
}
