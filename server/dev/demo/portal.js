import { createApiSession } from '../apiSession.js';
import { buildPortalForm } from '../forms.js';
import { drawYardPhoto } from './drawings.js';

const REQUESTS = [
  {
    dayOffset: -6,
    transition: 'decline',
    name: 'Marcus Webb',
    phone: '541-555-0177',
    address: '18 Dune Rd, Newport',
    details: 'Do you mow as far out as the coast? We have half an acre.',
  },
  {
    dayOffset: -2,
    transition: 'open',
    photoCount: 1,
    name: 'Elena Muñoz',
    phone: '503-555-0150',
    address: '1210 NE Fremont St, Portland',
    details: 'Replace the front lawn with native plants. We would like it done before May.',
  },
  {
    dayOffset: -1,
    name: 'Priya Raman',
    phone: '971-555-0164',
    address: '2746 SE Maple St, Milwaukie',
    details: 'Water pools by the back door after rain. Could you look at a French drain?',
  },
  {
    dayOffset: 0,
    photoCount: 2,
    source: 'qr',
    name: 'Tom Alvarez',
    phone: '503-555-0188',
    address: '96 Orchard Ln, Beaverton',
    details: 'Reseed the back yard. I saw your truck next door. The side gate is unlocked.',
  },
];

// [dayOffset, stars, authorName, text]
const REVIEWS = [
  [-17, 5, 'Jordan W.', 'They came the day they said they would, and left the yard cleaner than they found it.'],
  [-12, 4, 'Oak Street Bakery', 'Good work on the hedges. They started a little late, but called ahead.'],
  [-8, 5, 'Elena Muñoz', 'Muy puntuales y cuidadosos. El jardín quedó precioso.'],
  [-3, 5, 'Anika B.', 'Luis explained every step, and the final bill matched the estimate.'],
];

export async function seedPortal({ fetchPath, team, getInstant, setTime }) {
  const visitor = createApiSession(fetchPath);
  const companySlug = team.maya.company.slug;

  for (const { dayOffset, transition, photoCount = 0, ...fields } of REQUESTS) {
    setTime(getInstant(dayOffset, '07:40'));
    const photos = await Promise.all(Array.from({ length: photoCount }, (_, index) => drawYardPhoto('before', index)));
    const { id } = await visitor.post('/portal/requests', buildPortalForm({ ...fields, companySlug }, photos));
    if (transition) await team.maya.post(`/requests/${id}/${transition}`);
  }

  for (const [dayOffset, stars, authorName, text] of REVIEWS) {
    setTime(getInstant(dayOffset, '19:15'));
    await visitor.post('/portal/reviews', { companySlug, stars, authorName, text });
  }
}
