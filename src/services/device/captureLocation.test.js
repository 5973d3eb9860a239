import { captureLocation } from './captureLocation';

const requestPermission = async () => true;

afterEach(() => jest.useRealTimers());

test('gives null after 5 seconds without a GPS fix', async () => {
  jest.useFakeTimers();
  const locationPromise = captureLocation({ requestPermission, getPosition: () => new Promise(() => {}) });

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await locationPromise).toBeNull();
});

test('gives null when location services are off', async () => {
  const getPosition = () => Promise.reject(new Error('Location services are disabled'));

  expect(await captureLocation({ requestPermission, getPosition })).toBeNull();
});

test('gives null after 60 seconds without an answer to the permission prompt', async () => {
  jest.useFakeTimers();
  const locationPromise = captureLocation({ requestPermission: () => new Promise(() => {}) });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await locationPromise).toBeNull();
});
