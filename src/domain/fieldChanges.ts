import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Returns the fields of `edited` that differ from `original`, the values that the user saw. */
export function pickChangedFields<T extends object>(
  original: T,
  edited: T,
): Partial<T> {
  return pickBy(
    edited,
    (value, name) => !isEqual(value, original[name as keyof T]),
  );
}
