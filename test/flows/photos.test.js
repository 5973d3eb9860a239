import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppError } from '@utils/errors';
import { buildUploadForm } from '../../server/dev/forms';
import { setStorageQuota } from '../../server/test/planFixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectLabel,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  tapDialogButton,
  tapTab,
  waitForScreen,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { PNG_BYTES } from '../support/testPhotoPicker';

async function openWorkOrderTab(tabName) {
  await tapButton('Irrigation repair');
  await tapTab(tabName);
}

async function launchAtTab(tabName) {
  const crew = await launchAsCrewMember('helper');
  await openWorkOrderTab(tabName);
  const expectServerPhotos = (photos) =>
    expectServerItems(crew.owner, `/media?ownerType=workOrder&ownerId=${crew.workOrder.id}`, photos);
  return { ...crew, expectServerPhotos };
}

async function pickPhotos(buttonName, sourceName = 'Take a photo') {
  await tapButton(buttonName);
  await tapControl('menuitem', sourceName);
}

test('photos added offline show at once, and upload to their sections on reconnect', async () => {
  const { phone, expectServerPhotos } = await launchAtTab('Photos');
  await phone.network.setMode('offline');

  await pickPhotos('Add Before photos', 'Choose from library');
  await expectLabel('Photo 2 of 2 · Waiting to send');
  await pickPhotos('Add After photos');
  await expectText('No signal. 3 changes saved on this phone.');
  await phone.network.setMode('online');

  await expectServerPhotos([{ phase: 'before' }, { phase: 'before' }, { phase: 'after' }]);
});

test('an uploaded photo is still shown from its local file', async () => {
  const { localFiles } = (await launchAtTab('Photos')).phone.services;

  await pickPhotos('Add Before photos');

  const getShownUri = () => screen.UNSAFE_getByType(Image).props.source.uri;
  await waitForScreen(() => expect(getShownUri()).toMatch(/^file:\/\/\/cache\/media\//));
  expect(localFiles.readBytes(getShownUri())).toBeDefined();
});

test('a photo refused for full storage can be retried', async () => {
  const { server, owner, expectServerPhotos } = await launchAtTab('Photos');
  await setStorageQuota(server.queryRows, owner, 10);

  await pickPhotos('Add Before photos');
  await expectText(/^Your company's storage is full/);
  await setStorageQuota(server.queryRows, owner, 1_000_000);
  await tapButton('1 change was not sent.');
  await tapButton('Try again');

  await expectServerPhotos([{ phase: 'before' }]);
});

test('sign-out warns of a photo that awaits storage', async () => {
  const { server, owner } = await launchAtTab('Photos');
  await setStorageQuota(server.queryRows, owner, 10);
  await pickPhotos('Add Before photos');
  await expectText(/^Your company's storage is full/);
  await tapButton('Back');
  await openDrawerScreen('Account');

  await tapButton('Sign out');

  await expectText(/1 change hasn't been sent/);
});

test('the viewer deletes the photo that it shows', async () => {
  const { server, expectServerPhotos } = await launchAtTab('Photos');
  await pickPhotos('Add Before photos');
  await expectServerPhotos([{}]);
  await server.setCurrentTime('09:00');
  await pickPhotos('Add Before photos');

  await tapButton('Photo 1 of 2');
  await tapButton('Next photo');
  await expectText(/^Dana Cole · Mon, Mar 1 · 9:00/);
  await tapButton('Delete photo');
  await tapDialogButton('Delete');

  await expectText('1 of 1');
  await expectServerPhotos([{ addedAt: expect.stringContaining('T07:4') }]);
});

test('the viewer moves a photo from Before to After', async () => {
  const { expectServerPhotos } = await launchAtTab('Photos');
  await pickPhotos('Add Before photos');
  await expectServerPhotos([{ phase: 'before' }]);

  await tapButton('Photo 1 of 1');
  await tapButton('Move to After');

  await expectText('Photo moved to After');
  await expectServerPhotos([{ phase: 'after' }]);
});

describe("a crewmate's photo", () => {
  function launchWithCrewmatePhoto() {
    return launchAsCrewMember('lead', {
      seedCompany: ({ helper, workOrder }) =>
        helper.post(
          '/media',
          buildUploadForm({ ownerType: 'workOrder', ownerId: workOrder.id, phase: 'after' }, PNG_BYTES),
        ),
    });
  }

  async function openCrewmatePhoto() {
    const { phone } = await launchWithCrewmatePhoto();
    await openWorkOrderTab('Photos');
    await tapButton('Photo 1 of 1');
    return phone;
  }

  test('is downloaded by My day, and shows with no signal', async () => {
    const { phone, lead } = await launchWithCrewmatePhoto();
    const { localFiles } = phone.services;
    await waitForScreen(() => expect(localFiles.listFileNames(`cache/media/${lead.member.id}`)).toHaveLength(1));
    await phone.network.setMode('offline');

    await openWorkOrderTab('Photos');

    await expectLabel('Photo 1 of 1');
    expect(localFiles.readBytes(screen.UNSAFE_getByType(Image).props.source.uri)).toBeDefined();
  });

  test("is shared under the work order's title", async () => {
    const { localFiles } = (await openCrewmatePhoto()).services;

    await tapButton('Share');

    await waitForScreen(() =>
      expect(localFiles.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Irrigation repair.jpg' })),
    );
  });

  test('cannot be deleted', async () => {
    await openCrewmatePhoto();

    await expectText('1 of 1');
    expect(screen.queryByLabelText('Delete photo')).toBeNull();
  });
});

test("a time entry's photo shows in its work order's photos", async () => {
  const { owner } = await launchAtTab('Clock');
  await tapButton('Clock in');

  await pickPhotos('Add photos');
  await tapTab('Photos');

  await expectText('1 photo');
  await expectServerItems(owner, '/time-entries', [{ photoIds: [expect.any(String)] }]);
});

test("a photo added on a member's time entry screen shows on the office's", async () => {
  const { server, owner } = await launchAtTab('Clock');
  await tapButton('Clock in');
  await expectText('On the clock');
  await server.setCurrentTime('09:00');
  await tapButton('Clock out');
  await tapButton(/^Dana Cole · /);
  await pickPhotos('Add photos');
  await expectServerItems(owner, '/time-entries', [{ photoIds: [expect.any(String)] }]);

  await launchSignedIn(server, owner);
  await openDrawerScreen('Work orders');
  await tapTab('In progress');
  await openWorkOrderTab('Clock');
  await tapButton(/^Dana Cole · /);
  await tapButton('Photo 1 of 1');

  await expectText(/^Dana Cole · Mon, Mar 1 · 9:0/);
});

test('a photo is recovered after the system kills the app while the camera is open', async () => {
  const { phone, expectServerPhotos } = await launchAtTab('Photos');
  const { photoPicker } = phone.services;
  photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pickPhotos('Add After photos');
  await waitForScreen(() => expect(photoPicker.takePhoto).toHaveBeenCalled());

  photoPicker.getPendingPhotos.mockResolvedValueOnce([photoPicker.createPhoto()]);
  phone.launchApp();

  await expectServerPhotos([{ phase: 'after' }]);
});

test('a denied camera permission offers Settings', async () => {
  const { services } = (await launchAtTab('Photos')).phone;
  services.photoPicker.takePhoto.mockRejectedValue(new AppError('camera_denied', 'The camera permission was denied'));

  await pickPhotos('Add Before photos');
  await tapDialogButton('Open Settings');

  expect(services.openSettings).toHaveBeenCalled();
});

test('signing out warns of an unsent photo', async () => {
  const { phone } = await launchAtTab('Photos');
  await phone.network.setMode('offline');
  await pickPhotos('Add Before photos');

  await tapButton('Back');
  await openDrawerScreen('Account');
  await tapButton('Sign out');

  await expectText(/^1 change hasn't been sent/);
});
