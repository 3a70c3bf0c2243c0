import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy" subtitle="Your child’s voice belongs to your family.">
      <ListGroup hasIcons>
        <ListRow
          icon="phone"
          label="It stays on this phone"
          description="Words, recordings and photos are kept on this phone, and in the phone’s own backup if you use one. Android’s cloud backup leaves out a journal larger than 25 MB, so export an archive now and then."
        />
        <ListRow
          icon="lock"
          label="No account, no tracking"
          description="Lellow has no analytics and no ads. Reminders are set on the phone itself."
        />
        <ListRow
          icon="cloud"
          label="Sync is your choice"
          description="With Sync & Sharing, a journal is also stored on our server until its owner deletes it. The family members they invite can open it."
        />
        <ListRow
          icon="photo"
          label="Photos don’t say where you were"
          description="The location is removed from every photo you add."
        />
        <ListRow
          icon="gift"
          label="The store handles payments"
          description="Lellow never sees your payment details."
        />
      </ListGroup>
    </Screen>
  );
}
