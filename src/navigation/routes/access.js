/** A route with no `roles` is open to every role. */
export function filterRoutesByRole(routes, role) {
  return routes.filter((route) => !route.roles || route.roles.includes(role));
}
