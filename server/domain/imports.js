export const MAX_IMPORT_FILE_BYTES = 10_000_000;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;

/** The fields that a column may hold, by the last segment of the import's route. */
export const IMPORT_FIELDS = {
  clients: [
    'name',
    'firstName',
    'lastName',
    'company',
    'phone',
    'email',
    'address',
    'addressLine2',
    'city',
    'state',
    'postalCode',
    'notes',
    'sourceId',
    'archived',
    'active',
  ],
  'price-list-items': ['name', 'description', 'unitPrice', 'taxable', 'active'],
};
