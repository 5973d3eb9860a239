import { selectPhotosToPrefetch } from './photos';

const workOrder = { id: 'job', requestId: 'request', status: 'scheduled' };
const workOrderPhoto = { ownerType: 'workOrder', ownerId: 'job' };

test("a work order's photos and its request's are prefetched, and no others", () => {
  const requestPhoto = { ownerType: 'request', ownerId: 'request' };
  const media = [workOrderPhoto, { ownerType: 'workOrder', ownerId: 'otherJob' }, requestPhoto];

  expect(selectPhotosToPrefetch([workOrder], media)).toEqual([requestPhoto, workOrderPhoto]);
});

test("a done work order's photos are not prefetched", () => {
  expect(selectPhotosToPrefetch([{ ...workOrder, status: 'done' }], [workOrderPhoto])).toEqual([]);
});

test('the photo of a request with two work orders is prefetched once', () => {
  const requestPhoto = { ownerType: 'request', ownerId: 'request' };

  expect(selectPhotosToPrefetch([workOrder, { ...workOrder, id: 'secondJob' }], [requestPhoto])).toEqual([
    requestPhoto,
  ]);
});

test('at most 30 photos are prefetched', () => {
  expect(selectPhotosToPrefetch([workOrder], Array(31).fill(workOrderPhoto))).toHaveLength(30);
});
