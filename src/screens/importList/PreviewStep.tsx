import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { PinnedNotice } from '@/components/PinnedNotice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatCount, joinDetails } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import {
  useImportPreview,
  type ImportChoices,
  type ImportPreview,
} from '@/hooks/useWordListImport';
import type { WordListReading } from '@/import-export/wordList/readEntries';
import type { WordList } from '@/import-export/wordList/types';
import { spacing } from '@/theme';

import { ColumnGroup } from './ColumnGroup';
import { DateQuestions } from './DateQuestions';
import { describeAdditions, quoteText } from './importMessages';
import { LimitNotice } from './LimitNotice';
import { PreviewRow } from './PreviewRow';

const TITLE = 'Preview';
const MAX_QUOTED_TITLE_COUNT = 5;

interface Props {
  profile: ProfileSummary;
  list: WordList;
  choices: ImportChoices;
  errorMessage: string | null;
  onChange: (choices: ImportChoices) => void;
  onImport: (reading: WordListReading) => void;
}

/** Returns why the list cannot be imported yet, or null when it can. */
function describeBlocker({ reading, plan }: ImportPreview, choices: ImportChoices): string | null {
  if (!choices.columns.some(({ role }) => role === 'correctWord')) {
    return 'Choose the real word’s column';
  }
  if (reading.hasUnansweredQuestion) return 'Answer above to import';
  return plan.words.length === 0 ? 'Nothing to import' : null;
}

function describeTitles(titles: string[]): string {
  const quotations = titles.slice(0, MAX_QUOTED_TITLE_COUNT).map(quoteText).join(', ');
  const remainingCount = titles.length - MAX_QUOTED_TITLE_COUNT;
  const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  return `Left out as ${titles.length === 1 ? 'a heading' : 'headings'}: ${quotations}${suffix}.`;
}

export function PreviewStep(props: Props): ReactNode {
  const query = useImportPreview(props.profile, props.list, props.choices);
  return (
    <QueryState query={query} renderFrame={(state) => <Screen title={TITLE}>{state}</Screen>}>
      {(preview) => <PreviewList {...props} preview={preview} isOutdated={query.isOutdated} />}
    </QueryState>
  );
}

function PreviewList(props: Props & { preview: ImportPreview; isOutdated: boolean }): ReactNode {
  const { profile, list, choices, errorMessage, onChange, onImport, preview, isOutdated } = props;
  const { reading, plan } = preview;
  const [selectedTab, setSelectedTab] = useState<'valid' | 'invalid'>('valid');
  const invalidCount = plan.rowCounts.invalid;
  const validCount = plan.rows.length - invalidCount;
  const hasTabs = invalidCount > 0 && validCount > 0;
  const isShowingInvalid = hasTabs ? selectedTab === 'invalid' : invalidCount > 0;
  const rows = plan.rows.filter(({ outcome }) => (outcome === 'invalid') === isShowingInvalid);
  const blocker = describeBlocker(preview, choices);
  const additions = describeAdditions(plan);

  function toggleRow(rowNumber: number): void {
    const excludedRowNumbers = new Set(choices.excludedRowNumbers);
    if (!excludedRowNumbers.delete(rowNumber)) excludedRowNumbers.add(rowNumber);
    onChange({ ...choices, excludedRowNumbers });
  }

  const header = (
    <>
      <DateQuestions
        questions={reading.questions}
        answers={choices.answers}
        onChange={(answers) => onChange({ ...choices, answers })}
      />
      <LimitNotice profile={profile} plan={plan} />
      <ColumnGroup
        profileName={profile.name}
        columns={choices.columns}
        footer={
          reading.entries.some(({ dateText }) => dateText)
            ? undefined
            : 'This list has no dates, so its new words are dated today.'
        }
        onChange={(columns) => onChange({ ...choices, columns })}
      />
      <View style={styles.rowsHeading}>
        {hasTabs ? (
          <SegmentedControl
            value={selectedTab}
            onChange={setSelectedTab}
            options={[
              { value: 'valid', label: formatCount(validCount, 'row') },
              { value: 'invalid', label: formatCount(invalidCount, 'problem') },
            ]}
          />
        ) : (
          <AppText role="heading" variant="caption" color="textMuted" style={styles.caption}>
            {formatCount(rows.length, isShowingInvalid ? 'problem' : 'row')}
          </AppText>
        )}
      </View>
    </>
  );
  const footnotes = [
    isShowingInvalid &&
      'These rows can’t be imported. Fix them in your list and import it again: nothing is added twice.',
    list.titles.length > 0 && describeTitles(list.titles),
  ].filter(Boolean);

  return (
    <ListScreen
      title={TITLE}
      subtitle={joinDetails(
        additions || 'Nothing new',
        invalidCount > 0 && formatCount(invalidCount, 'problem'),
      )}
      header={header}
      list={{
        data: rows,
        extraData: choices,
        keyExtractor: ({ entry }) => String(entry.rowNumber),
        renderItem: ({ item, index }) => (
          <PreviewRow
            row={item}
            isExcluded={choices.excludedRowNumbers.has(item.entry.rowNumber)}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onToggle={toggleRow}
          />
        ),
        ListFooterComponent: (
          <AppText variant="caption" color="textMuted" style={styles.footnotes}>
            {footnotes.join('\n')}
          </AppText>
        ),
      }}
      footer={
        <>
          {errorMessage && <PinnedNotice tone="error" message={errorMessage} />}
          <Button
            label={blocker ?? describeImportAction(plan.rowCounts.newWord)}
            isDisabled={blocker !== null}
            isBusy={isOutdated && blocker === null}
            onPress={() => onImport(reading)}
          />
        </>
      }
    />
  );
}

function describeImportAction(newWordCount: number): string {
  return newWordCount > 0 ? `Import ${formatCount(newWordCount, 'word')}` : 'Import';
}

const styles = StyleSheet.create({
  rowsHeading: { paddingVertical: spacing.tiny },
  caption: { paddingHorizontal: spacing.large },
  footnotes: { paddingTop: spacing.small, paddingHorizontal: spacing.huge },
});
