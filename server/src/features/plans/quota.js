import { getDateInZone } from '@truckside/domain/dates';
import { countRemainingAiMessages, getCurrentPeriodStart, getNextPeriodStart } from '@truckside/domain/plans';
import { ApiError } from '../../errors.js';
import { getCompany, updateCompanyRow } from '../companies/service.js';

export function assertAiMessageAvailable(company) {
  if (countRemainingAiMessages(company) > 0) return;
  const message = `aiQuotaMonthly ${company.aiQuotaMonthly} is used and aiTopupBalance is 0`;
  throw new ApiError(402, 'ai_quota_exhausted', message);
}

export async function debitAiMessage(context) {
  const company = await getCompany(context);
  assertAiMessageAvailable(company);
  const { aiUsedThisMonth, aiQuotaMonthly, aiTopupBalance } = company;
  const hasMonthlyMessages = aiUsedThisMonth < aiQuotaMonthly;
  await updateCompanyRow(
    context,
    hasMonthlyMessages ? { aiUsedThisMonth: aiUsedThisMonth + 1 } : { aiTopupBalance: aiTopupBalance - 1 },
  );
}

/** @type {import('../dueTasks/service.js').DueTask} */
export const quotaResetTask = {
  companyFields: ['periodStart', 'periodDay', 'timeZone'],
  isDue: (company, now) => getDateInZone(now, company.timeZone) >= getNextPeriodStart(company),
  run: (context, company) =>
    updateCompanyRow(context, {
      aiUsedThisMonth: 0,
      periodStart: getCurrentPeriodStart(company, getDateInZone(context.now, company.timeZone)),
    }),
};
