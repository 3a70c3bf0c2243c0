import type { ReactNode } from 'react';

import { Button } from './Button';
import { useCloseRoute } from './navigation';

export function GoBackButton({ label = 'Go back' }: { label?: string }): ReactNode {
  return <Button label={label} onPress={useCloseRoute()} />;
}
