import { eq, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { isMediaOfOwnerRow } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { documentSchema } from './schemas.js';
import { documents } from './tables.js';

const MISSING_FILE_FIELDS = { mediaId: null, mediaKey: null, sizeBytes: null, mime: null };

const fileFieldsColumn = sql`(
  select json_build_object('mediaId', ${media.id}, 'mediaKey', ${media.key}, 'sizeBytes', ${media.sizeBytes}, 'mime', ${media.mime})
  from ${media} where ${isMediaOfOwnerRow('document', documents)}
)`;

export const documentEntity = defineEntity({
  name: 'documents',
  table: documents,
  schema: documentSchema,
  computedColumns: { fileFields: fileFieldsColumn },
  getEmployeeCondition: () => eq(documents.sharedWithCrew, true),
  toRecord: ({ fileFields, ...row }) => ({ ...row, ...(fileFields ?? MISSING_FILE_FIELDS) }),
});
