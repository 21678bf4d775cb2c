import { getStackConfig } from '../../dev/stack/stackConfig';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/stackAddresses';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexConfiguration {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
}

/** Such as `orders: customerId, state, createdAt desc`. */
export function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldNames = fields.map(
    ({ fieldPath, order, arrayConfig }) =>
      fieldPath + (arrayConfig ? ' contains' : order === 'DESCENDING' ? ' desc' : ''),
  );
  return `${collectionGroup}${queryScope === 'COLLECTION_GROUP' ? ' (group)' : ''}: ${fieldNames.join(', ')}`;
}

/** Every index ends with the document name in the direction of its last field, unless it says otherwise. */
function removeImplicitNameField(index: Index): Index {
  const [lastField, nameField] = index.fields.slice(-2);
  const isImplicit = index.fields.length === 2 || nameField?.order === (lastField?.order ?? 'ASCENDING');
  return nameField?.fieldPath === '__name__' && isImplicit ? { ...index, fields: index.fields.slice(0, -1) } : index;
}

/** The indexes that queries have used since the Firestore emulator started. It enforces none of them. */
export async function fetchUsedIndexes(): Promise<Index[]> {
  const project = `projects/${DEV_PROJECT_ID}`;
  const origin = `http://${LOOPBACK_HOST}:${getStackConfig().ports.firestore}`;
  const response = await fetch(`${origin}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`);
  if (!response.ok) {
    throw new Error(`indexUsage returned status ${response.status}`);
  }
  const { reports = [] } = (await response.json()) as { reports?: { index: Index & { name: string } }[] };
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)?.[1] ?? name,
    queryScope,
    fields,
  }));
}

/** Returns the used indexes that are neither declared, automatic nor in `exceptions`, as `formatIndex` writes them. */
export function findMissingIndexes(
  usedIndexes: Index[],
  { indexes, fieldOverrides }: IndexConfiguration,
  exceptions: string[],
): string[] {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: overrides }) =>
    overrides.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  const knownIndexes = new Set([...[...indexes, ...singleFieldIndexes].map(formatIndex), ...exceptions]);
  const isAutomatic = ({ queryScope, fields }: Index): boolean => queryScope === 'COLLECTION' && fields.length === 1;
  return usedIndexes
    .map(removeImplicitNameField)
    .filter((index) => !isAutomatic(index))
    .map(formatIndex)
    .filter((description) => !knownIndexes.has(description));
}
