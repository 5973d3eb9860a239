import { screen, waitFor } from '@testing-library/react-native';
import { createCrew, createEmail } from '../../server/test/fixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  tapDialogButton,
  typeText,
} from '../support/interactions';
import { storeV1Values } from '../support/storageV1';
import { buildErrorResponse } from '../support/testNetwork';
import { createPhone } from '../support/testPhone';
import { expireSessions, startTestServer } from '../support/testServer';

async function launchSignedOut() {
  const phone = await createPhone(await startTestServer());
  phone.launchApp();
  return phone;
}

const launchAsHelper = () => launchAsCrewMember('helper');

async function queueClockIn(phone) {
  await phone.network.setMode('offline');
  await tapButton('Clock in');
  await expectText('No signal. 1 change saved on this phone.');
}

function expectEmptyCache({ services }) {
  return waitFor(() =>
    expect([...services.keyValueStorage.values.keys()].filter((key) => key.includes('/cache/'))).toEqual([]),
  );
}

describe('sign-in', () => {
  test('a slow sign-in shows that it is busy', async () => {
    const phone = await launchSignedOut();
    phone.services.googleSignIn.requestIdToken.mockReturnValue(new Promise(() => {}));

    await tapButton('Continue with Google');

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeBusy();
  });

  test('a refused token returns to sign-in with a message', async () => {
    const phone = await launchSignedOut();

    await phone.tapSignIn('not-an-address');

    await expectText(/Google didn't confirm who you are/);
  });

  test('an unreachable server offers a retry', async () => {
    const phone = await launchSignedOut();
    await phone.network.setMode('offline');
    await phone.tapSignIn(createEmail());
    await expectText(/This needs a connection/);

    await phone.network.setMode('online');
    await tapButton('Try again');

    await expectText('Welcome, Sam Baker');
  });

  test('a wrong invite code is explained', async () => {
    const phone = await launchSignedOut();
    await phone.tapSignIn(createEmail());
    await tapButton('Join a company');

    await typeText('Invite code', 'AAAA-BBBB');
    await tapButton('Join');

    await expectText(/That code isn't valid/);
  });

  test('a signed-in app opens offline', async () => {
    const { phone } = await launchAsHelper();
    await phone.network.setMode('offline');

    phone.launchApp();

    await expectText('Irrigation repair');
  });
});

test('after a token expires, the next person on the phone neither sees nor sends the queue', async () => {
  const { server, owner, lead, helper, phone } = await launchAsHelper();
  await queueClockIn(phone);
  await expireSessions(server, helper);
  await phone.network.setMode('online');
  await expectText(/You were signed out/);

  await phone.signIn(lead);
  expect(screen.queryByText('On the clock')).toBeNull();
  await server.setCurrentTime('09:00');
  await tapButton('Clock in');

  await expectServerItems(owner, '/time-entries', [
    { memberId: lead.member.id, clockIn: expect.stringContaining('T09:00') },
  ]);
});

test('a deactivated member is told that their access has ended', async () => {
  const { owner, helper, phone } = await launchAsHelper();

  await owner.patch(`/members/${helper.member.id}`, { active: false });
  phone.launchApp();

  await expectText('Your access has ended');
});

describe('account', () => {
  test('sign-out warns of unsent work', async () => {
    const { phone } = await launchAsHelper();
    await queueClockIn(phone);
    await openDrawerScreen('Account');

    await tapButton('Sign out');

    await expectText(/1 change hasn't been sent/);
  });

  test('a skipped clock-in counts as unsent work', async () => {
    const { phone } = await launchAsHelper();
    await queueClockIn(phone);
    await phone.network.setMode(buildErrorResponse(500, 'internal_error'));
    await tapButton(/The server isn't answering/);
    await tapButton('Set aside and send the rest');
    await expectText('Discard');
    await tapButton('Back');
    await openDrawerScreen('Account');

    await tapButton('Sign out');

    await expectText(/1 change hasn't been sent/);
  });

  test('sign-out removes the token and the cache', async () => {
    const { phone } = await launchAsHelper();
    await openDrawerScreen('Account');

    await tapButton('Sign out');
    await tapDialogButton('Sign out');

    await expectEmptyCache(phone);
    expect(await phone.services.tokenStorage.getToken()).toBeNull();
  });

  test('deleting the account ends its other sessions too', async () => {
    const { helper } = await launchAsHelper();
    await openDrawerScreen('Account');

    await tapButton('Delete account');
    await expectText(/Unsent hours on another phone will be erased/);
    await tapDialogButton('Delete');

    await expectText('Continue with Google');
    expect((await helper.send('GET', '/me')).status).toBe(401);
  });

  test('deleting an account with no company mentions none', async () => {
    const phone = await launchSignedOut();
    await phone.tapSignIn(createEmail());
    await tapButton('More actions');

    await tapControl('menuitem', 'Delete account');

    await expectText("Your Truckside account will be erased. This can't be undone.");
  });

  test('the language choice survives a restart', async () => {
    const { phone } = await launchAsHelper();
    await openDrawerScreen('Account');
    await tapControl('radio', 'Español');
    await expectText('Idioma');

    phone.launchApp();

    await expectText('Marcar entrada');
  });
});

describe('values stored by version 1', () => {
  async function createPhoneWithV1Values(namespace) {
    const server = await startTestServer();
    const crew = await createCrew(server);
    const phone = await createPhone(server);
    await storeV1Values(phone.services, namespace, crew);
    return { ...crew, phone };
  }

  test('the account stays signed in', async () => {
    const { helper, phone } = await createPhoneWithV1Values('session');
    await phone.services.tokenStorage.setToken(helper.token);

    phone.launchApp();

    await expectText('Irrigation repair');
  });

  test('the appearance preferences apply', async () => {
    const { phone } = await createPhoneWithV1Values('preferences');

    phone.launchApp();

    await expectText('Continuar con Google');
    expect(phone.services.setNativeTheme).toHaveBeenCalledWith('dark');
  });
});
