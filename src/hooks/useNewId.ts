import { useState } from 'react';

import { useServices } from './useApplication';

/** Returns one id for the component's lifetime, so that saving a form twice stores one record. */
export function useNewId(): string {
  const { cryptography } = useServices();
  const [id] = useState(() => cryptography.createId());
  return id;
}
