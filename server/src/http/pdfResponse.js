import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { create as createContentDisposition } from 'content-disposition';

export function createPdfResponse({ title, bytes }) {
  return new Response(bytes, {
    headers: {
      'Content-Type': PDF_MIME_TYPE,
      'Content-Disposition': createContentDisposition(`${title}.pdf`, { type: 'inline' }),
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
    },
  });
}
