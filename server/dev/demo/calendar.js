// [dayOffset, start, end, title, repeat, attendees, notes]
const EVENTS = [
  [-14, '06:30', '07:00', 'Safety meeting', 'biweekly', [], 'At the shop. Coffee is on Maya.'],
  [-4, '16:00', '17:00', 'Truck and mower check', 'weekly', ['luis', 'tam']],
  [3, '09:00', '10:30', 'Bookkeeper visit', 'monthly', ['maya']],
  [6, '12:00', '13:00', 'Nursery pickup', 'none', ['dana'], 'Twelve boxwoods, already paid.'],
];

// [member, first day offset, last day offset, reason, transition]
const TIME_OFF_REQUESTS = [
  ['luis', 5, 6, "My sister's wedding"],
  ['tam', 10, 12, 'Family trip', 'approve'],
  ['dana', -3, -3, 'Dentist', 'approve'],
  ['dana', 2, 2, 'Concert', 'reject'],
];

export async function seedCalendar({ team, getDate, getInstant }) {
  for (const [dayOffset, startTime, endTime, title, repeat, memberKeys, notes] of EVENTS) {
    await team.maya.post('/calendar-events', {
      title,
      repeat,
      notes,
      start: getInstant(dayOffset, startTime),
      end: getInstant(dayOffset, endTime),
      memberIds: memberKeys.map((memberKey) => team[memberKey].member.id),
    });
  }

  for (const [memberKey, firstDayOffset, lastDayOffset, reason, transition] of TIME_OFF_REQUESTS) {
    const fields = { start: getDate(firstDayOffset), end: getDate(lastDayOffset), reason };
    const { id } = await team[memberKey].post('/time-off-requests', fields);
    if (transition) await team.maya.post(`/time-off-requests/${id}/${transition}`);
  }
}
