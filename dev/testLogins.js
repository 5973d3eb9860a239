import { requestChoice } from './ChoiceSheet';

const TEST_LOGINS = [
  { name: 'Maya Ortiz', description: 'Demo owner', getEmail: () => 'maya.ortiz@example.com' },
  { name: 'Luis Reyes', description: 'Crew lead', getEmail: () => 'luis.reyes@example.com' },
  { name: 'Dana Cole', description: 'Crew helper', getEmail: () => 'dana.cole@example.com' },
  { name: 'Alex Kim', description: 'New user, the same each time', getEmail: () => 'alex.kim@example.com' },
  { name: 'Sam Baker', description: 'New user, the same each time', getEmail: () => 'sam.baker@example.com' },
  {
    name: 'Robin Lee',
    description: 'New user, different each time',
    getEmail: () => `robin.lee@${Date.now()}.example`,
  },
];

/** The stand-in for Google sign-in. */
export const testLoginService = {
  async requestIdToken() {
    const login = await requestChoice('Choose a test login', TEST_LOGINS);
    return login && `dev:${login.getEmail()}`;
  },
  signOut: async () => {},
};
