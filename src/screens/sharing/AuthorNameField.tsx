import { useState, type ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { ListGroup } from '@/components/ListGroup';
import { TextField } from '@/components/TextField';
import { authorNameSchema } from '@/domain/inputSchemas';
import { usePreference } from '@/hooks/usePreferences';

export const requiredAuthorNameSchema = authorNameSchema.min(
  1,
  'Enter your name, so the family knows it’s you.',
);

interface Props<Values extends { authorName: string }> {
  control: Control<Values>;
  placeholder: string;
}

/** Asks for "Your name" only if it was empty when the form opened. */
export function AuthorNameField<Values extends { authorName: string }>(
  props: Props<Values>,
): ReactNode {
  const [isNeeded] = useState(usePreference('authorName') === '');
  if (!isNeeded) return null;
  return (
    <ListGroup footer="Your family sees this name beside what you add.">
      <TextField
        {...props}
        name={'authorName' as FieldPath<Values>}
        label="Your name"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </ListGroup>
  );
}
