import { isSameRecording } from './recording';
import type { Recording } from './types';

/** Returns the fields of `values` that differ from `record`. Undefined values are left out. */
export function pickChangedFields<Fields extends object>(
  record: Fields,
  values: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => value !== undefined && value !== record[key as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Like `pickChangedFields`, but compares recordings by file and trim range. */
export function pickEditedFields<Values extends { audio: Recording | null }>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const audio = isSameRecording(initialValues.audio, values.audio) ? undefined : values.audio;
  return pickChangedFields(initialValues, { ...values, audio });
}
