import {
  DOCUMENT_MIME_TYPES,
  IMAGE_MIME_TYPES,
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
  PDF_MIME_TYPE,
} from '@truckside/domain/media';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../errors.js';

/**
 * @typedef {object} ProcessedFile
 * @property {Buffer} bytes
 * @property {string} mime
 * @property {Buffer} [thumbnailBytes] A JPEG. This and the dimensions are absent for a PDF.
 * @property {number} [width]
 * @property {number} [height]
 */

const MAX_INPUT_PIXELS = 100_000_000;
const MAX_GRAPHIC_EDGE_PIXELS = 1024;
const THUMBNAIL_EDGE_PIXELS = 480;
// With force: false, these options apply only to an input of that format.
const DOCUMENT_ENCODING_OPTIONS = { quality: 92, force: false };

function resizeUpright(bytes, maxEdgePixels) {
  // The default, failOn: 'warning', also refuses the harmless irregularities of some phones' JPEGs.
  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true });
}

function convertToJpeg(image) {
  return image.flatten({ background: 'white' }).jpeg({ quality: 82 });
}

async function encodeImage(image) {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { bytes: data, mime: `image/${info.format}`, width: info.width, height: info.height };
}

/** Keeps the image's format and size. Encoding loses detail, so an image with no metadata to remove stays unchanged. */
function removeImageMetadata({ bytes, mime, metadata }) {
  const { exif, xmp, iptc, comments, width, height } = metadata;
  if (!exif && !xmp && !iptc && !comments) return { bytes, mime, width, height };
  const image = resizeUpright(bytes, Math.max(width, height));
  return encodeImage(image.jpeg(DOCUMENT_ENCODING_OPTIONS).webp(DOCUMENT_ENCODING_OPTIONS));
}

// sharp writes no metadata, so encoding drops EXIF data, the GPS position included.
const fileKinds = {
  photo: {
    mimeTypes: IMAGE_MIME_TYPES,
    maxBytes: MAX_PHOTO_BYTES,
    convertImage: ({ bytes }) => encodeImage(convertToJpeg(resizeUpright(bytes, MAX_PHOTO_EDGE_PIXELS))),
  },
  graphic: {
    mimeTypes: IMAGE_MIME_TYPES,
    maxBytes: MAX_PHOTO_BYTES,
    convertImage: ({ bytes }) => encodeImage(resizeUpright(bytes, MAX_GRAPHIC_EDGE_PIXELS).png()),
  },
  document: { mimeTypes: DOCUMENT_MIME_TYPES, maxBytes: MAX_DOCUMENT_BYTES, convertImage: removeImageMetadata },
};

function rejectCorruptFile(cause) {
  throw new ApiError(422, 'corrupt_file', `The file cannot be decoded: ${cause.message}`, { cause });
}

async function processImage(bytes, mime, convertImage) {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectCorruptFile);
  const { width, height } = metadata;
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(413, 'payload_too_large', `A ${width}x${height} image exceeds ${MAX_INPUT_PIXELS} pixels`);
  }
  try {
    const image = await convertImage({ bytes, mime, metadata });
    const thumbnailBytes = await convertToJpeg(resizeUpright(image.bytes, THUMBNAIL_EDGE_PIXELS)).toBuffer();
    return { ...image, thumbnailBytes };
  } catch (error) {
    return rejectCorruptFile(error);
  }
}

/**
 * Validates a file by its content and prepares it for storage. A `photo` becomes an upright JPEG, a `graphic` a PNG
 * that keeps its transparency, and a `document` image loses only its metadata. This is slow, so call it outside a
 * mutation.
 *
 * @param {Pick<import('../../http/multipart.js').UploadedFile, 'sizeBytes' | 'readBytes'>} uploadedFile
 * @param {keyof typeof fileKinds} fileKind
 * @returns {Promise<ProcessedFile>}
 */
export async function processFile({ sizeBytes, readBytes }, fileKind) {
  const { mimeTypes, maxBytes, convertImage } = fileKinds[fileKind];
  if (sizeBytes > maxBytes) {
    throw new ApiError(413, 'payload_too_large', `A ${fileKind} of ${sizeBytes} bytes exceeds ${maxBytes} bytes`);
  }
  const bytes = await readBytes();
  const mime = (await fileTypeFromBuffer(bytes).catch(rejectCorruptFile))?.mime ?? 'unknown';
  if (!mimeTypes.includes(mime)) {
    throw new ApiError(422, 'unsupported_file_type', `The file has type "${mime}"; expected ${mimeTypes.join(', ')}`);
  }
  if (mime !== PDF_MIME_TYPE) return processImage(bytes, mime, convertImage);
  // A truncated PDF still has a valid signature.
  if (bytes.lastIndexOf('%%EOF') === -1) rejectCorruptFile(new Error('the PDF has no %%EOF marker'));
  return { bytes, mime };
}
