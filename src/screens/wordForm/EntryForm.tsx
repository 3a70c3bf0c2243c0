import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { createContext, use, useRef, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { describeError } from '@/components/describeError';
import { useCloseRoute } from '@/components/navigation';
import { FormSheet } from '@/components/sheets/FormSheet';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import type { VersionInput } from '@/domain/inputSchemas';
import { useServices } from '@/hooks/useApplication';
import { useDraft } from '@/hooks/useDrafts';
import { useIsStoringPhoto } from '@/hooks/usePhotos';

const RECORDING_KEPT_MESSAGE =
  'The recording is kept, and you can name it later from the word list. Your other changes haven’t been saved.';

/** Closes the form without asking about its changes. `navigate` defaults to going back. */
export type CloseForm = (navigate?: () => void) => void;

const CloseFormContext = createContext<CloseForm | null>(null);

export function useCloseForm(): CloseForm {
  const closeForm = use(CloseFormContext);
  if (!closeForm) throw new Error('useCloseForm requires an EntryForm ancestor');
  return closeForm;
}

interface Props<Values extends VersionInput> {
  title: string;
  schema: z.ZodType<Values, Values>;
  initialValues: Values;
  /** Calls `close` once it has saved. An error that it throws is shown above the form. */
  onSave: (values: Values, close: CloseForm) => Promise<void>;
  /** `onSave` is waiting for the user's answer, so the form shows no progress. */
  isAwaitingChoice?: boolean;
  children: ReactNode;
}

/** The sheet, validation, saving and discard question of every word and version form. */
export function EntryForm<Values extends VersionInput>(props: Props<Values>): ReactNode {
  const { title, schema, initialValues, onSave, isAwaitingChoice = false, children } = props;
  const { haptics } = useServices();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { audio } = useWatch({ control: form.control });
  const hasDraft = Boolean(useDraft(audio?.mediaId).data);
  const disableGuard = useDiscardGuard(
    form.formState.isDirty,
    hasDraft ? RECORDING_KEPT_MESSAGE : undefined,
  );
  const isStoringPhoto = useIsStoringPhoto();
  const closeRoute = useCloseRoute();
  // A ref, because a second tap can arrive before the render that disables the button.
  const phaseRef = useRef<'editing' | 'saving' | 'closed'>('editing');

  const closeForm: CloseForm = (navigate = closeRoute) => {
    phaseRef.current = 'closed';
    haptics.play('success');
    disableGuard();
    navigate();
  };
  const save = useMutation({
    mutationFn: () => form.handleSubmit((values) => onSave(values, closeForm))(),
    onSettled() {
      if (phaseRef.current === 'saving') phaseRef.current = 'editing';
    },
  });

  function submitForm(): void {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    save.mutate();
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        title={title}
        onConfirm={submitForm}
        isBusy={save.isPending && !isAwaitingChoice}
        isConfirmDisabled={isStoringPhoto}
        errorMessage={save.error && describeError(save.error)}
      >
        <CloseFormContext value={closeForm}>{children}</CloseFormContext>
      </FormSheet>
    </FormProvider>
  );
}
