import { useMemo } from 'react';
import { useServices } from '@context/ServicesContext';
import { useApiResource } from '@hooks/useApiResource';
import { createApiClient } from '@services/api/apiClient';

/** Returns an API client that sends no session token. */
export function usePortalApi() {
  const { apiUrl } = useServices();
  return useMemo(() => createApiClient({ apiUrl }), [apiUrl]);
}

export function usePortalResource(url, options) {
  return useApiResource(usePortalApi(), url, options);
}
