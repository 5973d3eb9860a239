import { normalizePhoneNumber } from '@truckside/domain/phoneNumbers';
import { getComparisonKey, getSearchTerms } from '@truckside/domain/search';
import { emailSchema } from '../../http/schemas.js';
import { createClientSchema } from '../clients/schemas.js';
import { ADDRESS_FIELDS, CLIENT_COLUMN_RULES, groupAddressColumns } from './clientColumns.js';
import { createClientIndex } from './clientIndex.js';
import { assertWithinLimits, convertRows, createRowReader, parseName, RowError } from './rows.js';

// Google Contacts joins the values of one cell with this.
const VALUE_SEPARATOR = ':::';
// A slash with no spaces separates only two complete numbers, because it can also follow an area code.
const PHONE_SEPARATOR =
  /:::|[;,|\n]| \/ |(?<=\d{4})\/(?=\(?\d{3}\D{0,2}\d{3}\D?\d{4})| or |\b(?:phone|mobile|cell|home|work|other):|(?=\bfax:)/i;
const EMAIL_SEPARATOR = /:::|[;,|/\n]|\bmailto:|(?<=@\S{1,255}) (?=\S{1,64}@)/i;
const NAMED_EMAIL_PATTERN = /^[^<@]*<(.+)>$/;
const ZIP_CODE_COUNTRIES = ['US', 'PR'];
const PHONE_REMARK_PATTERN = /[a-z#]/i;

function splitTexts(texts, separator) {
  return texts
    .flatMap((text) => text.split(separator))
    .map((text) => text.trim())
    .filter(Boolean);
}

function removeDuplicates(texts) {
  const textsByKey = new Map();
  for (const text of texts) {
    const key = getComparisonKey(text);
    if (!textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}

/** Undoes a spreadsheet's number format on a phone number or postal code: 97,229, 97229.0 and 9.7229E+04. */
function removeNumberFormat(text) {
  const [, fractionDigits, exponent] = text.match(/^\d[.,](\d+)E\+?(\d+)$/i) ?? [];
  if (exponent) {
    if (fractionDigits.length !== Number(exponent)) throw new RowError('rounded_number', text);
    return text[0] + fractionDigits;
  }
  return /^(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/.test(text) ? text.replace(/,|\.0+$/g, '') : text;
}

function restorePostalCode(text, country) {
  const code = removeNumberFormat(text);
  if (!ZIP_CODE_COUNTRIES.includes(country)) return code;
  // A spreadsheet drops a ZIP code's leading zeros, and stores a ZIP+4 code without its hyphen.
  if (/^\d{7,9}$/.test(code)) return `${code.slice(0, -4).padStart(5, '0')}-${code.slice(-4)}`;
  return /^\d{3,4}$/.test(code) ? code.padStart(5, '0') : code;
}

function readName({ getText }) {
  const [name, firstName, lastName, company] = ['name', 'firstName', 'lastName', 'company'].map(getText);
  // Beside "Apellido" or "Surname" alone, the name column holds the first name.
  const isFullName =
    name && (firstName || getSearchTerms(lastName).every((term) => getSearchTerms(name).includes(term)));
  return parseName(isFullName ? name : `${name || firstName} ${lastName}`.trim() || company);
}

/** `remarks` holds the texts that a number alone would not preserve, such as one with an extension. */
function readPhones(row, country) {
  const texts = splitTexts(row.listTexts('phone').map(removeNumberFormat), PHONE_SEPARATOR).filter(
    (text) => !/^fax:/i.test(text),
  );
  const numbers = texts.map((text) => normalizePhoneNumber(text, country));
  const phones = numbers.filter(Boolean);
  if (texts.length > 0 && phones.length === 0) throw new RowError('invalid_phone', texts[0]);
  return { phones, remarks: texts.filter((text, index) => !numbers[index] || PHONE_REMARK_PATTERN.test(text)) };
}

function readEmails(row) {
  const texts = splitTexts(row.listTexts('email'), EMAIL_SEPARATOR);
  const emails = texts.map((text) => text.replace(NAMED_EMAIL_PATTERN, '$1'));
  const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
  if (invalidEmail) throw new RowError('invalid_email', invalidEmail);
  return emails;
}

function readAddresses(row, columns, country) {
  const valueLists = columns.map((column) => {
    const values = row.getColumnText(column).split(VALUE_SEPARATOR);
    return column.field === 'postalCode' ? values.map((text) => restorePostalCode(text, country)) : values;
  });
  const joinParts = (index) =>
    splitTexts(
      valueLists.map((values) => values[index] ?? ''),
      /,? ?\n/,
    ).join(', ');
  return [...valueLists[0].keys()].map(joinParts).filter(Boolean);
}

function readContact(row, addressGroups, country) {
  const name = readName(row);
  if (row.getBoolean('archived', false) || row.isFalse('active')) throw new RowError('archived', name);
  const { phones, remarks } = readPhones(row, country);
  const company = row.getText('company');
  const isCompanyInName = getComparisonKey(name).includes(getComparisonKey(company));
  return {
    name,
    phones,
    emails: readEmails(row),
    addresses: addressGroups.flatMap((columns) => readAddresses(row, columns, country)),
    notes: [...row.listTexts('notes'), ...(isCompanyInName ? [] : [company]), ...remarks],
    // Jobber's id is <client>_<property>.
    sourceId: row.getText('sourceId').replace(/^(\d+)_\d+$/, '$1'),
  };
}

function groupByClient(contacts) {
  const index = createClientIndex();
  const groups = new Set();
  for (const contact of contacts) {
    const { rowNumber, name, sourceId, phones, emails, addresses } = contact;
    const identity = { name, details: [sourceId, ...phones, ...emails, ...addresses] };
    const group = index.findValue(identity) ?? { rowNumber, contacts: [] };
    group.contacts.push(contact);
    index.addValue(identity, group);
    groups.add(group);
  }
  return [...groups];
}

/** A client has one phone and one email, so the others are kept in its notes. */
function mergeContacts({ contacts }) {
  const collectValues = (listName) => removeDuplicates(contacts.flatMap((contact) => contact[listName]));
  const [phone = null, ...otherPhones] = collectValues('phones');
  const [email = null, ...otherEmails] = collectValues('emails');
  const [address = '', ...additionalAddresses] = collectValues('addresses');
  const notes = [...collectValues('notes'), ...otherPhones, ...otherEmails].join('\n');
  const fields = { name: contacts[0].name, phone, email, address, additionalAddresses, notes };
  assertWithinLimits(createClientSchema, fields);
  return { fields };
}

function getIdentity({ name, phone, email, address, additionalAddresses }) {
  return { name, details: [phone, email, address, ...additionalAddresses] };
}

/** @type {import('./formats.js').ImportFormat} */
export const clientFormat = {
  columnRules: CLIENT_COLUMN_RULES,
  requiredFieldGroups: [['name', 'firstName', 'lastName', 'company']],
  repeatableFields: ['phone', 'email', 'notes', ...ADDRESS_FIELDS],

  buildRecords({ rows, columns, country }, problems) {
    const readRow = createRowReader(columns);
    const addressGroups = groupAddressColumns(columns);
    const contacts = convertRows(rows, problems, ({ cells }) => readContact(readRow(cells), addressGroups, country));
    return convertRows(groupByClient(contacts), problems, mergeContacts);
  },

  createMatcher(existingClients) {
    const index = createClientIndex();
    for (const client of existingClients) index.addValue(getIdentity(client), client);
    return (fields) => Boolean(index.findValue(getIdentity(fields)));
  },
};
