const PORTAL_LINK_PATTERN = /\/([cdr])\/([\w-]+)\/?(\?[^#]*)?(#.*)?$/;
const PAGES_BY_PREFIX = { c: 'company', d: 'document', r: 'request' };

export const getCompanyPath = (slug) => `/c/${slug}`;
export const getDocumentPath = (portalToken) => `/d/${portalToken}`;
export const getRequestStatusPath = (statusToken) => `/r/${statusToken}`;

export function getCompanyUrl({ publicUrl, slug }) {
  return publicUrl + getCompanyPath(slug);
}

export function getQrCodeUrl(company) {
  return `${getCompanyUrl(company)}?source=qr`;
}

/**
 * Parses a web or `truckside://` link, and returns null when its path is not a portal page's.
 *
 * @returns {{ page: 'company' | 'document' | 'request', key: string, source: string } | null} `key` is a slug or a token.
 */
export function parsePortalLink(url) {
  const match = url.match(PORTAL_LINK_PATTERN);
  if (!match) return null;
  const [, prefix, key, query = ''] = match;
  return { page: PAGES_BY_PREFIX[prefix], key, source: /[?&]source=qr(&|$)/.test(query) ? 'qr' : 'portal' };
}
