export function createCalendarEvent(admin, fields) {
  return admin.post('/calendar-events', {
    title: 'Safety meeting',
    start: '2027-03-01T14:00:00Z',
    end: '2027-03-01T15:00:00Z',
    ...fields,
  });
}

export function createTimeOffRequest(session, fields) {
  return session.post('/time-off-requests', { start: '2027-03-01', end: '2027-03-02', reason: 'Surgery', ...fields });
}
