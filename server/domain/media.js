import { isAdmin } from './members.js';

export const PHOTO_PHASES = ['before', 'after'];
export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const PDF_MIME_TYPE = 'application/pdf';
export const DOCUMENT_MIME_TYPES = [PDF_MIME_TYPE, ...IMAGE_MIME_TYPES];

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTO_BYTES = 25_000_000;
export const MAX_DOCUMENT_BYTES = 50_000_000;

export function isUploaderOrAdmin(member, { uploadedBy }) {
  return isAdmin(member) || uploadedBy === member.id;
}
