import { parsePortalLink } from '@truckside/domain/portalLinks';

const TARGET_BUILDERS = {
  company: ({ key, source }) => ({ name: 'PortalCompany', params: { slug: key, source } }),
  document: ({ key }) => ({ name: 'PortalDocument', params: { portalToken: key } }),
  request: ({ key }) => ({ name: 'RequestStatus', params: { statusToken: key } }),
};

/** Returns the route that `url` opens, or null. Its host is ignored: the app only ever calls its own server. */
export function findLinkTarget(url) {
  const link = parsePortalLink(url);
  return link && TARGET_BUILDERS[link.page](link);
}
