import { eq } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { hasCrewMember, hasWorkOrderWhere } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { clientSchema } from './schemas.js';
import { clients } from './tables.js';

export const clientEntity = defineEntity({
  name: 'clients',
  table: clients,
  schema: clientSchema,
  getEmployeeCondition: (memberId, companyId) =>
    hasWorkOrderWhere(companyId, eq(workOrders.clientId, clients.id), hasCrewMember(memberId)),
});
