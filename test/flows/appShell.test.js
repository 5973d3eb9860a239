import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createClient, createOwner } from '../../server/test/fixtures';
import { expectText, openDrawerScreen, tapButton } from '../support/interactions';
import { createPhone, launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

test('the splash screen stays until the first screen is ready', async () => {
  const { services, launchApp } = await createPhone(await startTestServer());
  launchApp();
  expect(services.hideSplashScreen).not.toHaveBeenCalled();

  await expectText('Continue with Google');

  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
});

test('an action sheet dismisses the keyboard and hides the screen from screen readers', async () => {
  const server = await startTestServer();
  const owner = await createOwner(server);
  await createClient(owner);
  await launchSignedIn(server, owner);
  await openDrawerScreen('Clients');
  await tapButton('Harbor Dental');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await tapButton('More actions');

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Edit client' })).toBeNull();
});
