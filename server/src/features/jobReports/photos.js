import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { scopeToCompany } from '../../db/records.js';
import { CELL_PADDING, drawRow, reserveHeight, SECTION_GAP } from '../../pdf/rows.js';
import { TEXT_STYLES } from '../../pdf/styles.js';
import { media } from '../media/tables.js';

const COLUMN_COUNT = 3;
const PHOTO_HEIGHT = 130;
const LABEL_HEIGHT = 24;
// About 300 dpi at the printed size, which keeps a report small enough to email.
const MAX_PHOTO_PIXELS = 700;

/** Returns the work order's photos of `phase` as small JPEGs, oldest first. */
export async function readReportPhotos(context, workOrderId, phase) {
  const conditions = [eq(media.ownerType, 'workOrder'), eq(media.ownerId, workOrderId), eq(media.phase, phase)];
  const rows = await context.db
    .select({ key: media.key })
    .from(media)
    .where(scopeToCompany(context, media, ...conditions))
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

export function drawPhotoGrid(pdf, label, photos) {
  if (photos.length === 0) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, LABEL_HEIGHT + PHOTO_HEIGHT);
  drawRow(pdf, [{ paragraphs: [{ text: label, style: TEXT_STYLES.label }] }], { verticalPadding: 2 });

  const columnWidth = pdf.page.contentWidth / COLUMN_COUNT;
  for (let offset = 0; offset < photos.length; offset += COLUMN_COUNT) {
    reserveHeight(pdf, PHOTO_HEIGHT);
    const top = pdf.y;
    for (const [columnIndex, bytes] of photos.slice(offset, offset + COLUMN_COUNT).entries()) {
      const left = pdf.page.margins.left + columnIndex * columnWidth + CELL_PADDING;
      pdf.image(bytes, left, top, { fit: [columnWidth - 2 * CELL_PADDING, PHOTO_HEIGHT] });
    }
    pdf.y = top + PHOTO_HEIGHT + CELL_PADDING;
  }
}
