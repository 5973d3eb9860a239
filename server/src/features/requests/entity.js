import { gte, isNull, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { definePhotoIdsColumn } from '../media/ownerColumns.js';
import { requestSchema } from './schemas.js';
import { requests } from './tables.js';

export const requestEntity = defineEntity({
  name: 'requests',
  table: requests,
  schema: requestSchema,
  computedColumns: { photoIds: definePhotoIdsColumn('request', requests) },
  getWorkingSetCondition: (cutoff) => or(isNull(requests.closedAt), gte(requests.closedAt, cutoff)),
});
