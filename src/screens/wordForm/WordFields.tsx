import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { PhotoField } from '@/components/photos/PhotoField';
import { TextField } from '@/components/TextField';
import type { WordWithVersionInput } from '@/domain/inputSchemas';
import type { ProfileSummary } from '@/domain/views';

import { VersionFields } from './VersionFields';

/** The fields of a word and of one version. Requires an `EntryForm` ancestor. */
export function WordFields({ profile }: { profile: ProfileSummary }): ReactNode {
  const { control, setFocus } = useFormContext<WordWithVersionInput>();
  const photo = useController({ control, name: 'photoMediaId' });
  const createNextKeyProps = (nextField: keyof WordWithVersionInput): TextInputProps => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  });
  return (
    <>
      <VersionFields
        profile={profile}
        childFormProps={createNextKeyProps('correctWord')}
        extraFields={[
          <TextField
            key="correctWord"
            control={control}
            name="correctWord"
            label="The real word"
            placeholder="Like “yellow”"
            autoCapitalize="none"
            {...createNextKeyProps('meaning')}
          />,
          <TextField
            key="meaning"
            control={control}
            name="meaning"
            label="Meaning or note"
            placeholder="Optional: the story behind it"
            multiline
          />,
        ]}
      />
      <PhotoField value={photo.field.value} onChange={photo.field.onChange} />
    </>
  );
}
