import type { ReactNode } from 'react';

import { Notice } from './Notice';

export function ReadOnlyNotice(): ReactNode {
  return (
    <Notice
      icon="lock"
      title="This is a read-only copy"
      message="Sharing has stopped, so nothing here can be changed. You can still listen. Ask the person who shared it to renew Sync & Sharing or invite you again."
    />
  );
}
