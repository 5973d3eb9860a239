/** Returns the types of the activity events of `targetId`, oldest first. */
export async function listActivityTypes(admin, targetId) {
  const { items } = await admin.get('/activity-events');
  return items
    .filter((event) => event.targetId === targetId)
    .map((event) => event.type)
    .reverse();
}
