import configuration from '../../firestore.indexes.json';

// The emulator runs any query, so these functions apply the index requirements of Cloud Firestore.

export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** `operator` is a filter operator, or `asc` or `desc` for an `orderBy`. */
  constraints: { fieldPath: string; operator: string }[];
}

const DOCUMENT_ID = '__name__';
const MODE_BY_EQUALITY_OPERATOR = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const MODE_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

const formatFields = (fields) => fields.map(({ fieldPath, mode }) => `${fieldPath} ${mode}`);

function selectFields(constraints, modeByOperator) {
  return constraints
    .filter(({ operator }) => operator in modeByOperator)
    .map(({ fieldPath, operator }) => ({ fieldPath, mode: modeByOperator[operator] }));
}

/** An index has the equality fields in any order, then the explicit sort, then the other range fields. */
function deriveIndexFields({ constraints }: QueryShape) {
  const sortFields = selectFields(constraints, MODE_BY_DIRECTION);
  const rangePaths = constraints
    .filter(({ operator }) => !(operator in MODE_BY_EQUALITY_OPERATOR))
    .map(({ fieldPath }) => fieldPath);
  for (const fieldPath of rangePaths.sort()) {
    if (fieldPath !== DOCUMENT_ID && !sortFields.some((field) => field.fieldPath === fieldPath))
      sortFields.push({ fieldPath, mode: sortFields.at(-1)?.mode ?? 'ASCENDING' });
  }
  // Every index ends with the document id, in the direction of its last field.
  const lastField = sortFields.at(-1);
  if (
    lastField?.fieldPath === DOCUMENT_ID &&
    lastField.mode === (sortFields.at(-2)?.mode ?? 'ASCENDING')
  )
    sortFields.pop();
  const equalityFields = selectFields(constraints, MODE_BY_EQUALITY_OPERATOR).filter(
    ({ fieldPath }) => fieldPath !== DOCUMENT_ID,
  );
  return { equalityFields, sortFields };
}

/** A field inherits the override of its nearest ancestor, or else that of `*`. */
function findFieldOverride(collectionGroup: string, fieldPath: string) {
  const override = configuration.fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  if (override || fieldPath === '*') return override;
  return findFieldOverride(collectionGroup, fieldPath.split('.').slice(0, -1).join('.') || '*');
}

function hasSingleFieldIndex({ collectionGroup, queryScope }: QueryShape, { fieldPath, mode }) {
  const override = findFieldOverride(collectionGroup, fieldPath);
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === queryScope && (index.order ?? index.arrayConfig) === mode,
  );
}

function formatIndex({ collectionGroup, queryScope }, fields, equalityFieldCount: number) {
  const names = formatFields(fields);
  const orderedNames = [
    ...names.slice(0, equalityFieldCount).sort(),
    ...names.slice(equalityFieldCount),
  ];
  return `${queryScope} ${collectionGroup}: ${orderedNames.join(', ')}`;
}

/** Describes the index that `shape` needs and firestore.indexes.json lacks, or returns `null`. */
export function findMissingIndex(shape: QueryShape): string | null {
  const { equalityFields, sortFields } = deriveIndexFields(shape);
  const fields = [...equalityFields, ...sortFields];
  // Firestore merges single-field indexes for a query that has only equality filters.
  const needsCompositeIndex = sortFields.length > 0 && fields.length > 1;
  if (!needsCompositeIndex && fields.every((field) => hasSingleFieldIndex(shape, field)))
    return null;

  const expectedIndex = formatIndex(shape, fields, equalityFields.length);
  const isDeclared = configuration.indexes.some((index) => {
    const indexFields = index.fields.map((field) => ({
      ...field,
      mode: field.order ?? field.arrayConfig,
    }));
    return formatIndex(index, indexFields, equalityFields.length) === expectedIndex;
  });
  return isDeclared ? null : expectedIndex;
}
