import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { translateError } from '@i18n/translations';

const SERVER_DIRECTORY = dirname(require.resolve('../server/src/errors.js'));
const CODES_WITH_UPGRADE_PROMPT = ['ai_quota_exhausted', 'seat_limit_reached'];
// No request that the app builds can cause these.
const API_MISUSE_CODES = ['idempotency_key_reused', 'work_order_event', 'wrong_document_type'];

const hasOwnText = (code) => translateError({ code }) !== translateError({ code: 'unknown' });

function listLiteralErrorCodes() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .flatMap(
      (path) => readFileSync(join(SERVER_DIRECTORY, path), 'utf8').match(/(?<=ApiError\(\s*\d+,\s*')\w+/g) ?? [],
    );
}

test('every literal code of an ApiError that a user can meet has its own text', () => {
  const untranslatedCodes = listLiteralErrorCodes().filter((code) => !hasOwnText(code));

  expect(new Set(untranslatedCodes)).toEqual(new Set([...CODES_WITH_UPGRADE_PROMPT, ...API_MISUSE_CODES]));
});

test.each(['route_not_found', 'work_order_already_estimated'])('the code %s has its own text', (code) => {
  expect(hasOwnText(code)).toBe(true);
});
