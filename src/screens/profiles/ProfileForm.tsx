import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { DateRow } from '@/components/DateRow';
import { describeError } from '@/components/describeError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useCloseRoute } from '@/components/navigation';
import { PhotoField } from '@/components/photos/PhotoField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { createProfileSchema, type ProfileInput } from '@/domain/inputSchemas';
import { useServices } from '@/hooks/useApplication';
import { useIsStoringPhoto } from '@/hooks/usePhotos';
import { useToday } from '@/hooks/useToday';

import { ColorField } from './ColorField';

const AVATAR_SIZE = 120;

interface Props {
  title: string;
  initialValues: ProfileInput;
  /** Resolves to false when nothing was stored and the form should stay open. */
  onSave: (values: ProfileInput) => Promise<boolean>;
  /** Shows the delete row. It calls `onDeleted` before it navigates away. */
  onDelete?: (onDeleted: () => void) => void;
}

/** Previews the avatar until there is a photo, which `PhotoField` shows. */
function InitialAvatar({ control }: { control: Control<ProfileInput> }): ReactNode {
  const [name, color, avatarMediaId] = useWatch({
    control,
    name: ['name', 'color', 'avatarMediaId'],
  });
  if (avatarMediaId) return null;
  return (
    <View style={styles.avatar}>
      <Avatar profile={{ name, color, avatarMediaId }} size={AVATAR_SIZE} />
    </View>
  );
}

export function ProfileForm({ title, initialValues, onSave, onDelete }: Props): ReactNode {
  const { haptics } = useServices();
  const today = useToday();
  const isStoringPhoto = useIsStoringPhoto();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ defaultValues: initialValues, resolver: zodResolver(createProfileSchema(today)) });
  const disableGuard = useDiscardGuard(isDirty);
  const closeForm = useCloseRoute();

  async function saveProfile(values: ProfileInput): Promise<void> {
    setErrorMessage(null);
    try {
      if (!(await onSave(values))) return;
      haptics.play('success');
      disableGuard();
      closeForm();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <FormSheet
      title={title}
      onConfirm={handleSubmit(saveProfile)}
      isBusy={isSubmitting}
      isConfirmDisabled={isStoringPhoto}
      errorMessage={errorMessage}
    >
      <InitialAvatar control={control} />
      <Controller
        control={control}
        name="avatarMediaId"
        render={({ field }) => (
          <PhotoField shape="circle" value={field.value} onChange={field.onChange} />
        )}
      />
      <ListGroup>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="First name or nickname"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
        />
      </ListGroup>
      <ListGroup footer="Lets each word show how old they were.">
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateRow
              label="Birth date"
              icon="calendar"
              emptyText="Optional"
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </ListGroup>
      {onDelete && (
        <ListGroup>
          <ListRow
            label="Delete this journal"
            icon="trash"
            tone="destructive"
            onPress={() => onDelete(disableGuard)}
          />
        </ListGroup>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center' } });
