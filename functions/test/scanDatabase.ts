/** Every document of every collection, at any depth and also below a deleted parent. */
async function readAllDocuments({ projectId }) {
  const path = `v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).flatMap(({ document }) => document ?? []);
}

/** The sorted ids of the collections in which the path or the data of a document contains `text`. */
export async function listCollectionsContaining(backend, text) {
  const documents = (await readAllDocuments(backend)).filter((document) =>
    JSON.stringify(document).includes(text),
  );
  return [...new Set(documents.map(({ name }) => name.split('/').at(-2)))].sort();
}
