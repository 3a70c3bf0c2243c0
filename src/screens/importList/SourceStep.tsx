import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { TextField } from '@/components/TextField';
import { isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useReadWordList, type WordListSource } from '@/hooks/useWordListImport';
import type { WordList } from '@/import-export/wordList/types';
import { spacing } from '@/theme';

import { describeListError } from './importMessages';

// A native text input stalls on long text, so a longer paste goes only to the preview.
const MAX_EDITABLE_PASTE_LENGTH = 20_000;

export interface SourceForm {
  text: string;
}

interface Props {
  profile: ProfileSummary;
  form: UseFormReturn<SourceForm>;
  onRead: (list: WordList) => void;
}

export function SourceStep({ profile, form, onRead }: Props): ReactNode {
  const text = useWatch({ control: form.control, name: 'text' });
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText, 'This list hasn’t been imported.');
  const readList = useReadWordList((pastedText) => {
    if (pastedText.length <= MAX_EDITABLE_PASTE_LENGTH) form.setValue('text', pastedText);
  });
  const busySourceType = readList.isPending ? readList.variables.type : null;

  function readSource(source: WordListSource): void {
    if (readList.isPending) return;
    Keyboard.dismiss();
    readList.mutate(source, { onSuccess: (list) => list && onRead(list) });
  }

  const errorNotice = readList.isError && (
    <Notice tone="error" message={describeListError(readList.error)} />
  );
  return (
    <Screen
      title="Import a list"
      subtitle={`Bring in the words you’ve kept for ${isolateText(profile.name)}.`}
    >
      {errorNotice}
      <ListGroup>
        <TextField
          control={form.control}
          name="text"
          label="Your list, one word on each line"
          placeholder={'nana = banana\nwawa = water, 14 Feb 2025\nuh-oh'}
          onChange={() => readList.isError && readList.reset()}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
      </ListGroup>
      {hasText ? (
        <Button
          label="Preview the list"
          isBusy={busySourceType === 'text'}
          onPress={() => readSource({ type: 'text', text })}
        />
      ) : (
        <Button
          label="Paste a list"
          icon="paste"
          isBusy={busySourceType === 'clipboard'}
          onPress={() => readSource({ type: 'clipboard' })}
        />
      )}
      <View style={styles.fileSection}>
        <ListGroup
          title="From a spreadsheet"
          footer="You’ll see every word before anything is saved, and nothing is added twice."
        >
          <ListRow
            icon="file"
            label="Choose a file"
            description="CSV, TSV or plain text"
            isBusy={busySourceType === 'file'}
            onPress={() => readSource({ type: 'file' })}
          />
        </ListGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 208 },
  fileSection: { marginTop: spacing.small },
});
