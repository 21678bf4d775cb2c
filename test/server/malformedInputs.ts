import { MAX_IMAGE_BASE64_LENGTH, type CallableName } from '@oriole/domain';

const OVERSIZED_TEXT = 'A'.repeat(MAX_IMAGE_BASE64_LENGTH + 4);

/** The only numbers that may be fractions or negative. */
const COORDINATE_PATTERN = /\b(lat|lng)$/;
const SIGNED_FIELDS = ['recordDriverSettlement.amount'];

/** Ids become segments of Firestore paths. */
const ID_PATTERN = /(\bid|Id|token)$/;

function listMalformedValues(value: unknown, qualifiedPath: string): unknown[] {
  if (typeof value === 'string') {
    return [42, OVERSIZED_TEXT, ...(ID_PATTERN.test(qualifiedPath) ? ['', '../users/other'] : [])];
  }
  if (typeof value !== 'number') {
    return [[[]]];
  }
  if (COORDINATE_PATTERN.test(qualifiedPath)) {
    return ['1', NaN, 1e18];
  }
  return ['1', NaN, 1e18, 1.5, ...(SIGNED_FIELDS.includes(qualifiedPath) ? [] : [-1])];
}

interface MalformedInput {
  fieldPath: string;
  input: unknown;
}

function listVariants(name: CallableName, value: unknown, path: string[]): MalformedInput[] {
  const fieldPath = path.join('.');
  if (typeof value !== 'object' || value === null) {
    return listMalformedValues(value, `${name}.${fieldPath}`).map((input) => ({ fieldPath, input }));
  }
  const childVariants = Object.entries(value).flatMap(([key, child]) =>
    listVariants(name, child, [...path, key]).map((variant) => ({
      ...variant,
      input: Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: variant.input }),
    })),
  );
  return [{ fieldPath, input: 'text' }, ...childVariants];
}

/** Copies of `input` that each have one field of the wrong type, size or range. */
export function listMalformedInputs(name: CallableName, input: unknown): MalformedInput[] {
  return listVariants(name, input, []);
}
