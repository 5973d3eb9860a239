import { calculateBalanceDue } from '@truckside/domain/financialDocs';
import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from '../workOrders/conditions.js';
import { financialDocSchema } from './schemas.js';
import { financialDocs, workOrderLinks } from './tables.js';

// Columns are named in SQL because Drizzle omits table names in the select list of a single-table query.
const computedColumns = {
  payments: sql`(
    select coalesce(json_agg(
      json_build_object('id', id, 'amount', amount::text, 'paidOn', paid_on, 'paymentMethod', payment_method)
      order by paid_on, sync_version
    ), '[]')
    from payments
    where company_id = financial_docs.company_id and invoice_id = financial_docs.id and deleted_at is null
  )`,
  workOrderIds: sql`(
    select coalesce(json_agg(work_order_id order by sync_version, work_order_id), '[]')
    from work_order_links
    where company_id = financial_docs.company_id and financial_doc_id = financial_docs.id and deleted_at is null
  )`,
  invoiceId: sql`(
    select id from financial_docs as invoices
    where company_id = financial_docs.company_id and estimate_id = financial_docs.id
      and deleted_at is null and status <> 'void'
  )`,
  // Scalar subqueries, so that the planner cannot hash every work order in the company's history.
  hasFinishedWork: sql`(financial_docs.type = 'estimate' and coalesce(
    (
      select true from work_order_links as links
      join work_orders on work_orders.company_id = links.company_id and work_orders.id = links.work_order_id
      where links.company_id = financial_docs.company_id and links.financial_doc_id = financial_docs.id
        and links.deleted_at is null and work_orders.status = 'done'
      limit 1
    ),
    (
      select true from work_orders
      where company_id = financial_docs.company_id and visit_estimate_id = financial_docs.id
        and deleted_at is null and status = 'done'
      limit 1
    ),
    false
  ))`,
};

// Without its prepaid invoice, a cached work order would appear not to be invoiced.
function hasWorkOrderInWorkingSet(cutoff, companyId) {
  const condition = and(
    eq(workOrderLinks.companyId, companyId),
    eq(workOrderLinks.financialDocId, financialDocs.id),
    isNull(workOrderLinks.deletedAt),
    hasParentWorkOrderWhere(workOrderLinks, isWorkOrderInWorkingSet(cutoff), companyId),
  );
  return sql`exists (select from ${workOrderLinks} where ${condition})`;
}

export const financialDocEntity = defineEntity({
  name: 'financialDocs',
  table: financialDocs,
  schema: financialDocSchema,
  syncSchema: financialDocSchema.omit({ portalToken: true }),
  computedColumns,
  getWorkingSetCondition: (cutoff, companyId) =>
    or(
      isNull(financialDocs.closedAt),
      gte(financialDocs.closedAt, cutoff),
      and(financialDocs.isPerVisit, eq(financialDocs.status, 'accepted')),
      hasWorkOrderInWorkingSet(cutoff, companyId),
    ),
  toRecord: (row) => ({
    ...row,
    number: String(row.number),
    revisionId: row.revisionId ?? row.id,
    balanceDue: calculateBalanceDue(row),
  }),
});
