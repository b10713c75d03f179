import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/** The order of equality fields in an index does not matter, so fields are compared as a set. */
function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} ${queryScope} ${fieldKeys.sort().join()}`;
}

const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
  indexes.map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  })),
);
const declaredKeys = new Set([...indexes, ...singleFieldIndexes].map(getIndexKey));

/** The indexes that queries on the emulator project have needed and that firestore.indexes.json lacks. */
export async function listUndeclaredIndexes(projectId) {
  const path = `emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((index) => !declaredKeys.has(getIndexKey(index)));
}
