import * as en from './locales/en';
import * as es from './locales/es';
import { translateError } from './translations';

/** Returns one line per text: its key and its sorted placeholders. */
function listSignatures(resource, path = '') {
  if (typeof resource === 'string') return [`${path} ${[...new Set(resource.match(/{{\w+}}/g))].sort()}`];
  return Object.entries(resource)
    .flatMap(([key, child]) => listSignatures(child, `${path}.${key}`))
    .sort();
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(listSignatures(es)).toEqual(listSignatures(en));
});

test('an error code is found in any namespace', () => {
  expect(translateError({ code: 'not_lead' })).toBe(en.workOrders.errors.not_lead);
});

test('an unknown error code gets the general text', () => {
  expect(translateError({ code: 'code_from_a_newer_server' })).toBe(en.common.errors.unknown);
});
