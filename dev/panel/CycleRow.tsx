import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Each press selects the next of `values`. */
export function CycleRow<Value extends string>(props: Props<Value>): ReactNode {
  const { label, values, value, onChange } = props;
  const nextValue = values[(values.indexOf(value) + 1) % values.length] ?? value;
  return <ListRow label={label} value={value} onPress={() => onChange(nextValue)} />;
}
