import { createCrew, createOwner } from '../../server/test/fixtures';
import { launchSignedIn } from './testPhone';
import { startTestServer } from './testServer';

/**
 * Starts a server with the company of `createCrew`, calls `seedCompany({ server, ...crew })`, and signs in on a phone.
 *
 * @param {'owner' | 'lead' | 'helper'} memberKey
 */
export async function launchAsCrewMember(memberKey, { companyFields, seedCompany } = {}) {
  const server = await startTestServer();
  const crew = await createCrew(server, companyFields);
  await seedCompany?.({ server, ...crew });
  return { server, ...crew, phone: await launchSignedIn(server, crew[memberKey]) };
}

/** Like `launchAsCrewMember`, for a new company that has only its owner. */
export async function launchAsSoleOwner({ seedCompany } = {}) {
  const server = await startTestServer();
  const owner = await createOwner(server);
  await seedCompany?.({ server, owner });
  return { server, owner, phone: await launchSignedIn(server, owner) };
}
