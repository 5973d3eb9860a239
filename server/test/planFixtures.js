import { randomUUID } from 'node:crypto';

export function buildPurchase(productId) {
  return { productId, receipt: `dev:${randomUUID()}` };
}

export function setAiUsage(queryRows, { company }, { aiUsedThisMonth, aiTopupBalance = 0 }) {
  const text = 'update companies set ai_used_this_month = $2, ai_topup_balance = $3 where id = $1';
  return queryRows(text, [company.id, aiUsedThisMonth, aiTopupBalance]);
}

export function fillStorage(queryRows, { company }) {
  return queryRows('update companies set storage_used_bytes = storage_quota_bytes where id = $1', [company.id]);
}

export function setStorageQuota(queryRows, { company }, quotaBytes) {
  return queryRows('update companies set storage_quota_bytes = $2 where id = $1', [company.id, quotaBytes]);
}
