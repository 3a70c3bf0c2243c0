import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { RecordingCard } from '@/components/audio/RecordingCard';
import { DateRow } from '@/components/DateRow';
import { ListGroup } from '@/components/ListGroup';
import { TextField } from '@/components/TextField';
import type { VersionInput } from '@/domain/inputSchemas';
import type { ProfileSummary } from '@/domain/views';
import { useToday } from '@/hooks/useToday';

interface Props {
  profile: ProfileSummary;
  /** Overrides for the child's-form input. */
  childFormProps?: TextInputProps;
  /** Text fields that follow the child's form in its group. */
  extraFields?: ReactNode[];
}

/** The recording, the child's form and the date. Requires an `EntryForm` ancestor. */
export function VersionFields({ profile, childFormProps, extraFields }: Props): ReactNode {
  const { control } = useFormContext<VersionInput>();
  const audio = useController({ control, name: 'audio' });
  const heardOn = useController({ control, name: 'heardOn' });
  const today = useToday();
  return (
    <>
      <RecordingCard
        profileId={profile.id}
        value={audio.field.value}
        onChange={audio.field.onChange}
      />
      <ListGroup>
        <TextField
          control={control}
          name="childForm"
          label={`How ${profile.name} says it`}
          variant="childSmall"
          placeholder="Like “lellow”"
          // The keyboard must not correct the spelling that the parent is trying to keep.
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="done"
          {...childFormProps}
        />
        {extraFields}
      </ListGroup>
      <ListGroup>
        <DateRow
          label="Heard on"
          value={heardOn.field.value}
          onChange={heardOn.field.onChange}
          minimumDate={profile.birthDate}
          maximumDate={today}
          error={heardOn.fieldState.error?.message}
        />
      </ListGroup>
    </>
  );
}
