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
