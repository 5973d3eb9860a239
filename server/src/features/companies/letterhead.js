import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { selectRecords } from '../../db/records.js';
import { mediaEntity } from '../media/entity.js';
import { isMediaOfOwner } from '../media/ownerColumns.js';
import { getCompany } from './service.js';

async function readLogo(context) {
  const isLogo = isMediaOfOwner({ ownerType: 'companyLogo', ownerId: context.companyId });
  const [logo] = await selectRecords(context, mediaEntity, isLogo);
  const file = logo && (await context.dependencies.mediaStorage.openFile(logo.key));
  // PDFKit decodes a PNG to split its alpha channel, but embeds an opaque PNG without decoding it.
  return (
    file &&
    sharp(await buffer(file.stream))
      .flatten({ background: 'white' })
      .png()
      .toBuffer()
  );
}

export async function loadLetterhead(context) {
  const [company, logoBytes] = await Promise.all([getCompany(context), readLogo(context)]);
  return { company, logoBytes };
}
