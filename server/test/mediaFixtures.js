import sharp from 'sharp';
import { buildUploadForm } from '../dev/forms.js';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n');
export const EXECUTABLE_BYTES = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(500)]);

/** Returns a sharp pipeline for a plain image; finish it with, for example, `.png().toBuffer()`. */
export function createImage(width = 64, height = 48, background = 'green') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(width, height) {
  return createImage(width, height).jpeg().toBuffer();
}

/** Sends `bytes`, or a small JPEG, to `POST /media`, and returns the response. */
export async function sendUpload(session, fields, bytes, headers) {
  return session.send('POST', '/media', buildUploadForm(fields, bytes ?? (await createJpeg())), headers);
}

export async function getStorageUsedBytes(session) {
  return (await session.get('/company')).storageUsedBytes;
}
