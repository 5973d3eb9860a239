import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createClient } from '../../server/test/fixtures';
import { launchAsSoleOwner } from '../support/crew';
import { expectText, openDrawerScreen, tapButton } from '../support/interactions';
import { createPhone } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

test('the splash screen stays until the first screen is ready', async () => {
  const { services, launchApp } = await createPhone(await startTestServer());
  launchApp();
  expect(services.hideSplashScreen).not.toHaveBeenCalled();

  await expectText('Continue with Google');

  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
});

describe('an action sheet', () => {
  beforeEach(async () => {
    await launchAsSoleOwner({ seedCompany: ({ owner }) => createClient(owner) });
    await openDrawerScreen('Clients');
    await tapButton('Harbor Dental');
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await tapButton('More actions');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides the screen from screen readers', async () => {
    await screen.findByRole('button', { name: 'Edit client' });

    await tapButton('More actions');

    expect(screen.queryByRole('button', { name: 'Edit client' })).toBeNull();
  });
});
