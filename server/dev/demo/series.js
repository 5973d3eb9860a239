// [dayOffset of the first visit, start, end, title, client, lead, repeat, price]
const SERIES = [
  [-18, '16:30', '17:30', 'Lawn care', 'harborDental', 'dana', 'weekly', '65.00'],
  [-14, '16:00', '17:00', 'Lawn care', 'banerjee', 'dana', 'weekly', '55.00'],
  [-16, '16:30', '17:30', 'Bed weeding', 'whitfield', 'luis', 'biweekly', '80.00'],
  [-12, '16:30', '18:00', 'Irrigation check', 'pineRidge', 'luis', 'monthly', '140.00'],
];

/** Past visits are done and not invoiced, so that batch invoicing has something to bill. */
export async function seedSeries(demo) {
  const { team, clients, getInstant } = demo;
  demo.setTime(getInstant(-19, '09:00'));
  for (const [dayOffset, startTime, endTime, title, clientKey, leadKey, repeat, price] of SERIES) {
    const { id: workOrderId } = await team.maya.post('/work-orders', {
      title,
      price,
      clientId: clients[clientKey].id,
      leadId: team[leadKey].member.id,
      start: getInstant(dayOffset, startTime),
      end: getInstant(dayOffset, endTime),
    });
    await team.maya.post('/work-order-series', { workOrderId, repeat });
  }

  const { items } = await team.maya.get('/work-orders?status=scheduled&limit=200');
  for (const visit of items.filter(({ seriesId, end }) => seriesId && end < getInstant(0, '00:00'))) {
    demo.setTime(visit.end);
    await team.maya.post(`/work-orders/${visit.id}/complete`);
  }
  demo.setTime(demo.now);
}
