/** @returns {Promise<import('@services/api/apiClient').ApiSchemas['Company']>} */
export function updateCompany(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: '/company', data });
}
