import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@/components/describeError';
import { ListGroup } from '@/components/ListGroup';
import { useCloseRoute } from '@/components/navigation';
import { FormSheet } from '@/components/sheets/FormSheet';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { authorNameSchema } from '@/domain/inputSchemas';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';

const formSchema = z.object({ authorName: authorNameSchema });

export function AuthorNameScreen(): ReactNode {
  const authorName = usePreference('authorName');
  const updatePreferences = useUpdatePreferences();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { authorName },
  });
  const closeRoute = useCloseRoute();
  const disableGuard = useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit((values) =>
    updatePreferences.mutate(values, {
      onSuccess() {
        disableGuard();
        closeRoute();
      },
    }),
  );

  return (
    <FormSheet
      title="Your name"
      onConfirm={saveName}
      isBusy={updatePreferences.isPending}
      errorMessage={updatePreferences.error && describeError(updatePreferences.error)}
    >
      <ListGroup footer="When you share a journal, your family sees this name beside what you add.">
        <TextField
          control={control}
          name="authorName"
          label="Name"
          placeholder="Mum, Dad, Grandma…"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveName}
        />
      </ListGroup>
    </FormSheet>
  );
}
