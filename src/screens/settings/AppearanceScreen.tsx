import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { CheckRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toast';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceScreen(): ReactNode {
  const selectedAppearance = usePreference('appearance');
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen title="Appearance">
      <View role="radiogroup" aria-label="Appearance">
        <ListGroup footer="System follows your phone’s light or dark setting.">
          {APPEARANCES.map((appearance) => (
            <CheckRow
              key={appearance}
              label={APPEARANCE_LABELS[appearance]}
              isChecked={appearance === selectedAppearance}
              onPress={() => updatePreferences.mutate({ appearance }, { onError: showErrorToast })}
            />
          ))}
        </ListGroup>
      </View>
    </Screen>
  );
}
