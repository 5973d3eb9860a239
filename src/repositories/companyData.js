import { ARCHIVE_MIME_TYPE } from '@truckside/domain/companies';
import { getDateInZone } from '@truckside/domain/dates';
import { TEMPORARY_DIRECTORY } from '@constants/filePaths';

export function isSoleOwner({ view, memberId }) {
  const joinedMembers = view.listRecords('members').filter((member) => member.active && member.userId);
  return view.getRecord('members', memberId)?.role === 'owner' && joinedMembers.length === 1;
}

export async function shareCompanyArchive({ api, services: { localFiles } }, { slug, timeZone }) {
  const path = `${TEMPORARY_DIRECTORY}/${slug}-${getDateInZone(new Date(), timeZone)}.zip`;
  await localFiles.downloadFile(api.getFileSource('/company/archive'), path);
  await localFiles.shareFile({ uri: localFiles.getUri(path), mime: ARCHIVE_MIME_TYPE });
}
