import { addDaysToDate, getDateInZone, getInstantInZone } from '@truckside/domain/dates';
import { createApp } from '../../src/app.js';
import { signInAs } from '../apiSession.js';
import { seedAiDrafts } from './aiDrafts.js';
import { seedCalendar } from './calendar.js';
import { seedClients } from './clients.js';
import { seedFinancialDocs } from './financialDocs.js';
import { seedDocuments, seedPhotos } from './media.js';
import { seedMessages } from './messages.js';
import { seedPayroll } from './payroll.js';
import { seedPortal } from './portal.js';
import { seedProofOfWork } from './proofOfWork.js';
import { seedSeries } from './series.js';
import { OWNER_EMAIL, seedTeam } from './team.js';
import { seedWorkOrders } from './workOrders.js';

/** Creates the demo company through the API, unless its owner already has a company. */
export async function seedDemoCompany(dependencies) {
  const now = dependencies.getCurrentTime();
  let simulatedTime = now;
  const app = createApp({ ...dependencies, getCurrentTime: () => simulatedTime });
  if ((await signInAs(app.request, OWNER_EMAIL)).member) return;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const getDate = (dayOffset) => addDaysToDate(getDateInZone(now, timeZone), dayOffset);
  const demo = {
    fetchPath: app.request,
    now,
    timeZone,
    getDate,
    getInstant: (dayOffset, time) => getInstantInZone(getDate(dayOffset), time, timeZone),
    /** Dates the following requests at `instant`, but never after the present. */
    setTime: (instant) => {
      simulatedTime = new Date(Math.min(new Date(instant), now));
    },
  };

  demo.setTime(demo.getInstant(-20, '09:00'));
  demo.team = await seedTeam(demo);
  demo.clients = await seedClients(demo);
  demo.workOrders = await seedWorkOrders(demo);
  await seedPhotos(demo);
  await seedDocuments(demo);
  await seedCalendar(demo);
  await seedFinancialDocs(demo);
  await seedProofOfWork(demo);
  await seedPortal(demo);
  await seedMessages(demo);
  await seedAiDrafts(demo);
  await seedPayroll(demo);
  await seedSeries(demo);
}
