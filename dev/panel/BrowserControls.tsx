import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, SwitchRow } from '@/components/ListRow';

import type { DevControls } from '../createDevControls';
import { isPermissionDenied, setPermissionDenied } from '../standIns/permissionOverrides';
import { usePanelState } from './usePanelState';

const formatInstant = (time: number): string => dayjs(time).format('D MMM YYYY, HH:mm');

/** Controls for what a phone's own settings control: the clock, permissions and notifications. */
export function BrowserControls({ controls }: { controls: DevControls }): ReactNode {
  const { clock, notifications } = controls;
  const state = usePanelState('browser', async () => ({
    ...(await notifications.getState()),
    time: formatInstant(clock.getTime()),
    isDenied: {
      microphone: isPermissionDenied('microphone'),
      camera: isPermissionDenied('camera'),
    },
  }));
  if (!state) return null;

  const [nextNotification] = [...state.scheduled].sort(
    (first, second) => first.deliverAt - second.deliverAt,
  );
  function denyNotifications(isDenied: boolean): void {
    const permission = isDenied ? 'denied' : 'granted';
    void notifications.configure({ permission, promptAnswer: permission });
  }

  return (
    <>
      <ListGroup title={`Clock: ${state.time}`}>
        {(['day', 'month', 'year'] as const).map((unit) => (
          <ListRow
            key={unit}
            label={`Advance one ${unit}`}
            tone="action"
            onPress={() => clock.setTime(dayjs(clock.getTime()).add(1, unit).valueOf())}
          />
        ))}
        {nextNotification && (
          <ListRow
            label="Advance to the next reminder"
            description={formatInstant(nextNotification.deliverAt)}
            tone="action"
            onPress={() => clock.setTime(nextNotification.deliverAt)}
          />
        )}
        <ListRow label="Reset" tone="action" onPress={() => clock.setTime(Date.now())} />
      </ListGroup>
      <ListGroup title="Permissions">
        {(['microphone', 'camera'] as const).map((permission) => (
          <SwitchRow
            key={permission}
            label={`Deny ${permission}`}
            isOn={state.isDenied[permission]}
            onChange={(isDenied) => setPermissionDenied(permission, isDenied)}
          />
        ))}
        <SwitchRow
          label="Deny notifications"
          isOn={state.permission === 'denied'}
          onChange={denyNotifications}
        />
      </ListGroup>
      <ListGroup title="Delivered notifications">
        {state.delivered.length === 0 && <ListRow label="None yet" />}
        {state.delivered.map(({ id, title, body, deliverAt }) => (
          <ListRow
            key={`${id} ${deliverAt}`}
            label={title}
            description={body}
            onPress={() => notifications.tapNotification(id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
