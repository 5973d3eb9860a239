import { signUpEmployee, signUpOwner } from '../apiSession.js';

export const OWNER_EMAIL = 'maya.ortiz@example.com';

/** Returns an API session for each member. One of the five free seats stays open. */
export async function seedTeam({ fetchPath, timeZone }) {
  const maya = await signUpOwner(fetchPath, OWNER_EMAIL, {
    name: 'Cedar Lawn & Garden',
    trades: ['Landscaping', 'Irrigation'],
    city: 'Portland',
    phone: '(503) 555-0100',
    email: 'office@cedarlawn.example',
    address: '2200 SE Cedar Way, Portland, OR 97214',
    country: 'US',
    currency: 'USD',
    weekStartsOn: 1,
    timeZone,
  });
  await maya.patch('/company', { onboardingDismissed: true });
  const addEmployee = (email, name, phone, hourlyRate) => signUpEmployee(maya, email, { name, phone, hourlyRate });

  return {
    maya,
    luis: await addEmployee('luis.reyes@example.com', 'Luis Reyes', '(503) 555-0161', '26.00'),
    dana: await addEmployee('dana.cole@example.com', 'Dana Cole', '(503) 555-0162', '21.50'),
    tam: await addEmployee('tam.nguyen@example.com', 'Tam Nguyen', '(503) 555-0163', '23.00'),
  };
}
