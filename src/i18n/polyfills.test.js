import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Runs in a child process, because the polyfills are ES modules that replace the global Intl. */
function evaluateWithPolyfills(expression) {
  const input = `
    ${readFileSync(require.resolve('./polyfills'), 'utf8')}
    import { tzOffset } from '@date-fns/tz';
    console.log(JSON.stringify(${expression}));`;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module'], { input }));
}

test('time zone offsets follow daylight saving, half hours and aliases', () => {
  const offsets = evaluateWithPolyfills(`[
    tzOffset('America/Los_Angeles', new Date('2027-03-14T09:59:59Z')),
    tzOffset('America/Los_Angeles', new Date('2027-03-14T10:00:00Z')),
    tzOffset('America/St_Johns', new Date('2027-01-01')),
    tzOffset('Asia/Calcutta', new Date('2027-01-01')),
  ]`);

  expect(offsets).toEqual([-480, -420, -210, 330]);
});

test("money has its region's separators", () => {
  const texts = evaluateWithPolyfills(`['en-CA', 'es-MX', 'es-ES'].map((locale) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD', currencyDisplay: 'narrowSymbol' }).format(12345.5))`);

  expect(texts).toEqual(['$12,345.50', '$12,345.50', '12.345,50\u00A0$']);
});

test('both languages have plural rules', () => {
  expect(evaluateWithPolyfills(`Intl.PluralRules.supportedLocalesOf(['en', 'es'])`)).toEqual(['en', 'es']);
});
