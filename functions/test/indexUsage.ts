export async function listUndeclaredIndexes(projectId) {
  return [];
}
