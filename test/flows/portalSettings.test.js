import { screen, waitFor } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';
import { createVisitor, sendReview } from '../../server/test/portalFixtures';
import { launchAsSoleOwner } from '../support/crew';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  tapDialogButton,
} from '../support/interactions';
import { PNG_BYTES } from '../support/testPhotoPicker';

async function openPortalSettings(seedCompany) {
  const setup = await launchAsSoleOwner({ seedCompany });
  await openDrawerScreen('Team & settings');
  await tapButton('Client portal');
  return setup;
}

async function hideReview() {
  await tapButton('Hide review');
  await tapDialogButton('Hide review');
}

test('the QR code is shared as a PNG', async () => {
  const { phone } = await openPortalSettings();
  const qrCode = await screen.findByRole('img', { name: 'Your QR code' });
  qrCode.findByType(Svg).instance.toDataURL = (callback) => callback(PNG_BYTES.toString('base64'));
  const { shareFile, readBytes } = phone.services.localFiles;

  await tapButton('Share QR code');

  await waitFor(() => expect(readBytes(shareFile.mock.lastCall[0].uri)).toEqual(PNG_BYTES));
});

test('an admin hides a cached review', async () => {
  const { owner } = await openPortalSettings((setup) => sendReview(setup.owner));

  await hideReview();

  await expectServerItems(owner, '/reviews', [{ hidden: true }]);
});

test('an admin hides a review outside the working set', async () => {
  const { owner } = await openPortalSettings(async (setup) => {
    await sendReview(setup.owner);
    await setup.server.setCurrentTime('2027-05-01T08:00:00Z');
  });
  expect((await owner.get('/sync')).records.reviews).toBeUndefined();

  await hideReview();

  await expectServerItems(owner, '/reviews', [{ hidden: true }]);
  await expectText('Hidden');
});

test("turning the portal off refuses the company's page", async () => {
  const { owner } = await openPortalSettings();

  await tapControl('switch', 'Portal is open');
  await tapDialogButton('Turn off');

  await expectText('Saved');
  expect((await createVisitor(owner).send('GET', `/c/${owner.company.slug}`)).status).toBe(404);
});
