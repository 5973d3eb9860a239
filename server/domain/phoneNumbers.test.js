import { expect, test } from 'vitest';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers.js';

test.each(['(503) 555-0142', '503.555.0142', ' 1 503 555 0142 ', '+1-503-555-0142'])('%j becomes E.164', (text) => {
  expect(normalizePhoneNumber(text, 'US')).toBe('+15035550142');
});

test.each(['503-555-01', '555-0142', 'call me'])('%j is not a phone number', (text) => {
  expect(normalizePhoneNumber(text, 'US')).toBeNull();
});

test('a domestic number is formatted nationally', () => {
  expect(formatPhoneNumber('+15035550142', 'US')).toBe('(503) 555-0142');
});

test('a foreign number keeps its calling code', () => {
  expect(formatPhoneNumber('+442079460958', 'US')).toBe('+44 20 7946 0958');
});
