import { expect, test } from 'vitest';
import { buildLine, createInvoice, createSentEstimate, createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createClockActionSender, createCrew, createWorkOrder } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';
import { createRequestContext } from '../../requestContext.js';
import { getPeriodFigures } from './periodFigures.js';

async function createWorkedDay() {
  const app = createTestApp();
  const crew = await createCrew(app);
  await createWorkOrder(crew.owner);
  for (const [session, clockOutTime] of [
    [crew.lead, '11:00'],
    [crew.helper, '09:30'],
  ]) {
    const sendClockAction = createClockActionSender(session, crew.workOrder.id);
    await sendClockAction('clock_in', '07:00');
    await sendClockAction('clock_out', clockOutTime);
  }
  await crew.lead.post(`/work-orders/${crew.workOrder.id}/complete`);

  function getDayFigures({ company, member }, date = '2027-03-01', timeZone = 'UTC') {
    const context = { ...createRequestContext(app.dependencies), companyId: company.id, member };
    return getPeriodFigures(context, { firstDate: date, lastDate: date, timeZone });
  }
  return { ...crew, getDayFigures };
}

test("an admin gets the whole company's work", async () => {
  const { owner, getDayFigures } = await createWorkedDay();

  const expectedFigures = { scheduledWorkOrderCount: 2, completedWorkOrderCount: 1, workedHours: { total: '6.50' } };
  expect(await getDayFigures(owner)).toMatchObject(expectedFigures);
});

test('an employee gets only their own work, and no amounts', async () => {
  const { helper, getDayFigures } = await createWorkedDay();

  expect(await getDayFigures(helper)).toEqual({
    scheduledWorkOrderCount: 1,
    completedWorkOrderCount: 1,
    workedHours: { total: '2.50', byEntryType: { job: '2.50' }, byMember: [{ name: 'Dana Cole', hours: '2.50' }] },
  });
});

test("hours belong to the day of the clock-in in the period's time zone", async () => {
  const { owner, getDayFigures } = await createWorkedDay();

  expect((await getDayFigures(owner, '2027-02-28', 'America/Los_Angeles')).workedHours.total).toBe('6.50');
});

test('amounts exclude draft, void and deleted invoices', async () => {
  const { owner, getDayFigures } = await createWorkedDay();
  const invoice = await createSentInvoice(owner, { lines: [buildLine('250.50')] });
  await owner.post(`/financial-docs/${invoice.id}/payments`, { amount: '50.25' });
  await createSentEstimate(owner);
  await createInvoice(owner);
  await owner.post(`/financial-docs/${(await createSentInvoice(owner)).id}/void`);
  await owner.delete(`/financial-docs/${(await createSentInvoice(owner)).id}`);

  expect(await getDayFigures(owner)).toMatchObject({
    sentEstimates: { count: 1, amount: '100.00' },
    acceptedEstimates: { count: 0, amount: '0.00' },
    issuedInvoices: { count: 1, amount: '250.50' },
    receivedPayments: { count: 1, amount: '50.25' },
  });
});
