import assert from 'node:assert/strict';
import { FieldValue } from 'firebase-admin/firestore';

const PREDICATE_BY_OPERATOR = {
  '==': (value, operand) => value === operand,
  '<=': (value, operand) => typeof value === 'number' && value <= operand,
  '>': (value, operand) => typeof value === 'number' && value > operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

function resolveFields(fields, currentData = {}) {
  const entries = Object.entries(fields).map(([name, value]) => {
    assert(value !== undefined, `Field is undefined: name=${name}`);
    if (!(value instanceof FieldValue)) return [name, value];
    if (value.isEqual(FieldValue.increment(1))) return [name, (currentData[name] ?? 0) + 1];
    assert(value.isEqual(FieldValue.serverTimestamp()), `Unsupported FieldValue: name=${name}`);
    return [name, 0];
  });
  return Object.freeze({ ...currentData, ...Object.fromEntries(entries) });
}

/** The part of the Admin SDK that the order code uses. Transactions are atomic and run one at a time. */
export function createMemoryDatabase() {
  const documentsByCollection = new Map();
  let transactionQueue = Promise.resolve();

  function getDocuments(collectionPath) {
    if (!documentsByCollection.has(collectionPath))
      documentsByCollection.set(collectionPath, new Map());
    return documentsByCollection.get(collectionPath);
  }

  function commitWrites(writes) {
    const changeByPath = new Map();
    for (const { method, reference, fields } of writes) {
      const { path, collectionPath, id } = reference;
      const currentData = changeByPath.get(path)?.data ?? getDocuments(collectionPath).get(id);
      assert(method !== 'create' || !currentData, `Document already exists: path=${path}`);
      assert(method !== 'update' || currentData, `Document does not exist: path=${path}`);
      const data = resolveFields(fields, method === 'update' ? currentData : {});
      changeByPath.set(path, { collectionPath, id, data });
    }
    for (const { collectionPath, id, data } of changeByPath.values())
      getDocuments(collectionPath).set(id, data);
  }

  function createQuery(path, selectEntries = () => [...getDocuments(path)]) {
    const refineQuery = (transform) => createQuery(path, () => transform(selectEntries()));
    const createSnapshot = (id, data) => ({ id, exists: data !== undefined, data: () => data });
    return {
      doc: (id) => ({
        id,
        collectionPath: path,
        path: `${path}/${id}`,
        get: async () => createSnapshot(id, getDocuments(path).get(id)),
      }),
      where: (field, operator, operand) =>
        refineQuery((entries) =>
          entries.filter(([, data]) => PREDICATE_BY_OPERATOR[operator](data[field], operand)),
        ),
      orderBy: (field, direction) =>
        refineQuery((entries) =>
          entries.sort(
            ([, left], [, right]) => (left[field] - right[field]) * (direction === 'desc' ? -1 : 1),
          ),
        ),
      limit: (count) => refineQuery((entries) => entries.slice(0, count)),
      select: () => refineQuery((entries) => entries),
      async get() {
        const docs = selectEntries().map(([id, data]) => createSnapshot(id, data));
        return { docs, empty: docs.length === 0 };
      },
    };
  }

  function createReference(path) {
    const separatorIndex = path.lastIndexOf('/');
    return createQuery(path.slice(0, separatorIndex)).doc(path.slice(separatorIndex + 1));
  }

  async function executeTransaction(callback, beforeCommit) {
    const writes = [];
    const createWriter = (method) => (reference, fields) =>
      writes.push({ method, reference, fields });
    function readSource(source) {
      assert(writes.length === 0, 'A transaction must read before it writes');
      return source.get();
    }
    const result = await callback({
      get: readSource,
      getAll: (...references) => Promise.all(references.map(readSource)),
      create: createWriter('create'),
      set: createWriter('set'),
      update: createWriter('update'),
    });
    if (writes.length > 0) beforeCommit();
    commitWrites(writes);
    return result;
  }

  return {
    listDocuments: (collectionPath) => [...getDocuments(collectionPath).values()],
    findDocument: (collectionPath, id) => getDocuments(collectionPath).get(id),
    setDocument: (path, fields) =>
      commitWrites([{ method: 'set', reference: createReference(path), fields }]),
    /** Returns a `Firestore` client. An error from `beforeCommit` discards the transaction. */
    createClient: (beforeCommit = () => undefined) => ({
      collection: (path) => createQuery(path),
      doc: createReference,
      runTransaction(callback) {
        const result = transactionQueue.then(() => executeTransaction(callback, beforeCommit));
        transactionQueue = result.catch(() => undefined);
        return result;
      },
    }),
  };
}
