import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createClient } from '../../server/test/fixtures';
import { launchAsSoleOwner } from '../support/crew';
import { setFontScale } from '../support/fontScale';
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

test('with large text, an empty text field and an empty picker still show their labels', async () => {
  setFontScale(2);
  await launchAsSoleOwner();
  await openDrawerScreen('Work orders');

  await tapButton('New work order');

  // Screen readers get the label from the field, so its visible text is hidden from them.
  expect(await screen.findAllByText(/^(Title|Lead)$/, { includeHiddenElements: true })).toHaveLength(2);
});
