import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * What one release stored, and what its phones and clients still hold after an upgrade.
 *
 * @typedef {object} ReleaseFixture
 * @property {{ hash: string, created_at: string }[]} migrations
 * @property {Record<string, object[]>} rowsByTable
 * @property {Record<string, string>} filesByKey The media directory's files, in base64.
 * @property {Record<'owner' | 'helper', { token: string, cursor: string, recordKeys: string[] }>} phones
 * @property {{ path: string, body: object, headers: object, resultId: string }} appliedWrite Sent by the helper.
 * @property {{ name: string, path: string, expectedText: string }[]} portalLinks
 */

const RELEASES_DIRECTORY = join(import.meta.dirname, 'releases');

const getRowsPath = (version) => join(RELEASES_DIRECTORY, version, 'rows.jsonl');
const getMetadataPath = (version) => join(RELEASES_DIRECTORY, version, 'metadata.json');

export function listReleasedVersions() {
  return readdirSync(RELEASES_DIRECTORY);
}

/** @returns {ReleaseFixture} */
export function readReleaseFixture(version) {
  const rowsByTable = {};
  for (const line of readFileSync(getRowsPath(version), 'utf8').trim().split('\n')) {
    const [tableName, row] = JSON.parse(line);
    (rowsByTable[tableName] ??= []).push(row);
  }
  return { ...JSON.parse(readFileSync(getMetadataPath(version))), rowsByTable };
}

/** Throws EEXIST if `version` has a fixture, because a released one must never change. */
export function writeReleaseFixture(version, { rowsByTable, ...metadata }) {
  const lines = Object.entries(rowsByTable).flatMap(([tableName, rows]) =>
    rows.map((row) => `${JSON.stringify([tableName, row])}\n`),
  );
  mkdirSync(join(RELEASES_DIRECTORY, version));
  writeFileSync(getRowsPath(version), lines.join(''));
  writeFileSync(getMetadataPath(version), `${JSON.stringify(metadata, null, 2)}\n`);
}

/** Returns `<entity>/<id>` for each record in a page of `GET /sync`. */
export function listRecordKeys(page) {
  return Object.entries(page.records).flatMap(([entityName, records]) =>
    records.map(({ id }) => `${entityName}/${id}`),
  );
}
