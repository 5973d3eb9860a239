import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { scopeToCompany } from '../../db/records.js';
import { isMediaOfOwner } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';

// About 300 dpi at the printed size, which keeps a report small enough to email.
const MAX_PHOTO_PIXELS = 700;

/** Returns the work order's photos of `phase` as small JPEGs, oldest first. */
export async function readReportPhotos(context, workOrderId, phase) {
  const isWorkOrderMedia = isMediaOfOwner({ ownerType: 'workOrder', ownerId: workOrderId });
  const rows = await context.db
    .select({ key: media.key })
    .from(media)
    .where(scopeToCompany(context, media, isWorkOrderMedia, eq(media.phase, phase)))
    .orderBy(media.addedAt, media.sequenceNumber);
  const photos = [];
  for (const { key } of rows) {
    const file = await context.dependencies.mediaStorage.openFile(key);
    if (!file) continue;
    const size = { width: MAX_PHOTO_PIXELS, height: MAX_PHOTO_PIXELS, fit: 'inside', withoutEnlargement: true };
    const image = sharp(await buffer(file.stream));
    photos.push(await image.resize(size).flatten({ background: 'white' }).jpeg().toBuffer());
  }
  return photos;
}
