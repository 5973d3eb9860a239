import { isAdmin } from '@truckside/domain/members';
import { useSession } from '@context/SessionContext';
import { useRecord } from './useRecords';

// The copies in the session serve until the first pull.

/** @returns {import('@repositories/members').Member} */
export function useCurrentMember() {
  const { session } = useSession();
  return useRecord('members', session.member.id) ?? session.member;
}

/** @returns {import('@services/api/apiClient').ApiSchemas['Company']} */
export function useCompany() {
  const { session } = useSession();
  return useRecord('companies', session.member.companyId) ?? session.company;
}

export function useIsAdmin() {
  return isAdmin(useCurrentMember());
}
