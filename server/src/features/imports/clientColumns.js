import { groupByKey } from '@truckside/domain/collections';
import { getComparisonKey } from '@truckside/domain/search';
import { defineColumnRules } from './columns.js';

// In order of preference for the client's main address, which is where the work is done.
const ADDRESS_PREFIXES = [
  'service',
  'property',
  'site',
  'jobsite',
  'job',
  'shipping',
  'ship',
  'address\\d+(?=[a-z])',
  'home',
  '',
  'business',
  'billing',
  'bill',
  'mailing',
  'other',
];
const PREFIX = `(${ADDRESS_PREFIXES.join('|')})`;
const PHONE = '(phone|telephone|tel)?(number|no)?s?';
const CLIENT_STATUS_PATTERN =
  /^((in)?activ[aeo]|archived|(archivad|cancelad|nuev|pagad|prospect|suspendid)[ao]|pendiente|vigente)$/i;

export const ADDRESS_FIELDS = ['address', 'addressLine2', 'city', 'state', 'postalCode'];

export const CLIENT_COLUMN_RULES = defineColumnRules([
  ['name', '(customer|client)?displayname'],
  ['name', '(customer|client)s?((full)?name)?|clientes?|nombre(del?)?cliente'],
  ['name', '(full)?names?|nombre(completo|yapellidos?)?'],
  ['name', 'contact(name)?|contacto'],
  ['firstName', '(first|given)name|first|nombres'],
  ['lastName', '(last|family|sur)name|last|apellidos?'],
  ['company', '(company|business|organi[sz]ation1?)(name)?|empresa|compania|razonsocial'],
  ['phone', `(main|primary)(phone|number)${PHONE}`],
  ['phone', `(mobile|cell)${PHONE}|(tel|telefono)?(cel|celular|movil)`],
  ['phone', `(home|work|business|other|company|contact|customer|client)?(phone|telephone|tel)${PHONE}\\d*(value)?`],
  [
    'phone',
    '(home|work|contact)number|((numero|num|no)(de)?)?telefonos?(de)?(contacto|casa|trabajo|oficina|fijo)?\\d*',
  ],
  ['phone', 'whatsapp'],
  ['email', '(main|primary|contact|customer|client)?emails?\\d*(address|value)?|correo(electronico)?'],
  ['addressLine2', `${PREFIX}(street|address|streetaddress)(line)?[23]|apt|suite|unit|colonia`],
  ['address', `${PREFIX}((street|address|streetaddress)(line)?1?|formatted)`],
  ['address', '(direccion|domicilio)(del?)?(servicio|trabajo|cliente|facturacion)?|calle(ynumero)?'],
  ['city', `${PREFIX}(city|town|citystate(zip)?)|ciudad|localidad|municipio`],
  // "Estado" and "State" also mean a status, so the cells decide.
  ['active', 'estado|estatus|state|status', CLIENT_STATUS_PATTERN],
  ['state', `${PREFIX}(state|province|stateprovince|region)|estado|provincia`],
  ['postalCode', `${PREFIX}(zip|postal|zippostal|post)(code)?|codigopostal|cp`],
  ['notes', 'notes?|comments?|notas?|comentarios|observaciones'],
  ['sourceId', '(j|client|customer)?id'],
  ['archived', 'archived|archivado'],
  ['active', 'active|activo'],
]);

function getAddressPrefix({ header }) {
  // Spanish puts the kind of address last.
  const key = getComparisonKey(header).replace(/^.*facturacion$/, 'billing');
  const matches = ADDRESS_PREFIXES.map((source, rank) => ({ rank, text: key.match(`^${source}`)?.[0] }));
  return matches.find(({ text }) => text) ?? { rank: ADDRESS_PREFIXES.indexOf(''), text: '' };
}

/** In "Service address, City, Zip", the parts with no prefix belong to the street before them. */
function getGroupPrefix(column, streetColumns) {
  const hasPrefix = (addressColumn) => getAddressPrefix(addressColumn).text !== '';
  if (hasPrefix(column) || !streetColumns.every(hasPrefix)) return getAddressPrefix(column);
  return getAddressPrefix(streetColumns.findLast(({ index }) => index < column.index) ?? streetColumns[0] ?? column);
}

function splitIntoAddresses(columns) {
  // Google Contacts has each address twice: whole, and in parts.
  const formattedColumn = columns.find(({ header }) => getComparisonKey(header).endsWith('formatted'));
  if (formattedColumn) return [[formattedColumn]];
  const selectColumns = (field) => columns.filter((column) => column.field === field);
  const laterAddressColumns = selectColumns('address').slice(1);
  const partColumns = ADDRESS_FIELDS.flatMap(selectColumns).filter((column) => !laterAddressColumns.includes(column));
  return [partColumns, ...laterAddressColumns.map((column) => [column])];
}

/** Returns the columns of each address in a row, main address first. Headers with one prefix form one address. */
export function groupAddressColumns(columns) {
  const streetColumns = columns.filter(({ field }) => field === 'address');
  const addressColumns = columns
    .filter(({ field }) => ADDRESS_FIELDS.includes(field))
    .map((column) => ({ ...column, prefix: getGroupPrefix(column, streetColumns) }))
    .sort(
      ({ prefix: first }, { prefix: second }) =>
        first.rank - second.rank || first.text.localeCompare(second.text, 'en', { numeric: true }),
    );
  return [...groupByKey(addressColumns, ({ prefix }) => prefix.text).values()].flatMap(splitIntoAddresses);
}
