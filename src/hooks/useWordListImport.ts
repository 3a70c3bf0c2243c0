import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import type { ProfileSummary } from '@/domain/views';
import { importWordList, type WordListImport } from '@/import-export/wordList/importWordList';
import { parseWordList } from '@/import-export/wordList/parseWordList';
import { planImport, type ImportPlan } from '@/import-export/wordList/planImport';
import {
  readEntries,
  type ImportAnswers,
  type WordListReading,
} from '@/import-export/wordList/readEntries';
import { readWordListFile } from '@/import-export/wordList/readWordListFile';
import type { WordList, WordListColumn } from '@/import-export/wordList/types';
import { getImportTarget } from '@/storage/wordImport';

import { useJournalMutation, useJournalQuery } from './journalQueries';
import { useServices } from './useApplication';
import { useEntitlements } from './useEntitlements';
import { useToday } from './useToday';

export type WordListSource =
  { type: 'file' } | { type: 'clipboard' } | { type: 'text'; text: string };

/** Resolves to null when the user closes the file picker. */
export function useReadWordList(
  onPaste: (text: string) => void,
): UseMutationResult<WordList | null, Error, WordListSource> {
  const { cache, clipboard, documentPicker } = useServices();

  async function readSource(source: WordListSource): Promise<string | null> {
    if (source.type === 'text') return source.text;
    if (source.type === 'clipboard') {
      const text = await clipboard.readText();
      onPaste(text);
      return text;
    }
    const file = await documentPicker.pickDocument();
    return file && readWordListFile(cache, file);
  }

  return useMutation({
    async mutationFn(source) {
      const text = await readSource(source);
      return text === null ? null : parseWordList(text);
    },
  });
}

export interface ImportChoices {
  columns: WordListColumn[];
  answers: ImportAnswers;
  excludedRowNumbers: ReadonlySet<number>;
}

export interface ImportPreview {
  reading: WordListReading;
  plan: ImportPlan;
}

interface ImportPreviewQuery {
  data: ImportPreview | undefined;
  /** True while `data` still shows the previous choices. */
  isOutdated: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/** `list` must not change while the calling component is mounted. */
export function useImportPreview(
  { id: profileId, birthDate }: ProfileSummary,
  list: WordList,
  { columns, answers, excludedRowNumbers }: ImportChoices,
): ImportPreviewQuery {
  const { unlimitedWords } = useEntitlements();
  const target = useJournalQuery(['importTarget', profileId, unlimitedWords], (journal) =>
    getImportTarget(journal, profileId),
  );

  // Two queries, so that unticking a row does not validate every row again.
  const options = { columns, answers, birthDate, today: useToday() };
  const readingKey = ['wordListReading', useId(), options];
  const { data: reading } = useQuery({
    queryKey: readingKey,
    queryFn: ({ signal }) => readEntries(list.rows, options, signal),
    structuralSharing: false,
    throwOnError: true,
  });
  const preview = useQuery({
    queryKey: [...readingKey, [...excludedRowNumbers], unlimitedWords, target.dataUpdatedAt],
    queryFn:
      reading && target.data
        ? async ({ signal }) => ({
            reading,
            plan: await planImport(reading.entries, excludedRowNumbers, target.data, signal),
          })
        : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    throwOnError: true,
  });
  return {
    data: preview.data,
    isOutdated: preview.isPlaceholderData,
    isError: target.isError,
    refetch: target.refetch,
  };
}

export function useImportWordList(): UseMutationResult<ImportPlan, Error, WordListImport> {
  return useJournalMutation(importWordList);
}
