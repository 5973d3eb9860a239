import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { subMinutes } from 'date-fns/subMinutes';

// [minutesAgo, sender, text, title of the thread's work order]
const MESSAGES = [
  [1500, 'maya', 'Timesheets close Friday at noon. Check your hours before then.'],
  [1440, 'luis', 'We are two pallets short for the patio. Can the office call the yard?', 'Paver patio, day 1'],
  [1425, 'maya', 'Done. They will add both to the 7:00 delivery.', 'Paver patio, day 1'],
  [95, 'maya', 'Rain after 3. Finish outdoor jobs first.'],
  [80, 'luis', 'Got it. Heading to Harbor Dental now.'],
  [55, 'maya', 'The front desk has the key to the side gate.', 'Irrigation repair'],
  [40, 'dana', 'Zone 3 valve is cracked. I have a spare in the truck.', 'Irrigation repair'],
  [12, 'tam', 'Trailer tire is low again.'],
];

export async function seedMessages({ team, workOrders, now, setTime }) {
  for (const [minutesAgo, senderKey, text, workOrderTitle] of MESSAGES) {
    const threadId = workOrders.find(({ title }) => title === workOrderTitle)?.id ?? COMPANY_THREAD_ID;
    setTime(subMinutes(now, minutesAgo));
    const { sequence } = await team[senderKey].post('/messages', { threadId, text });
    await team[senderKey].post('/read-markers', { threadId, lastReadSequence: sequence });
  }
}
