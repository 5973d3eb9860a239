import { createOwner } from './fixtures.js';
import { buildMorningInterval, createSeries, listVisits } from './seriesFixtures.js';
import { createTestApp } from './testApp.js';

/** Creates a series with visits on the Mondays April 6, 13, 20 and 27 of 2026. */
export async function createAprilSeries(fields) {
  const app = createTestApp();
  app.setCurrentTime('2026-04-03T15:00:00Z');
  const owner = await createOwner(app);
  const series = await createSeries(owner, {
    ...buildMorningInterval('2026-04-06'),
    repeatUntil: '2026-04-30',
    ...fields,
  });
  return { app, owner, path: `/work-order-series/${series.id}`, visits: await listVisits(owner) };
}
