import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/domain/formatting';
import { useDateFormatter, useToday } from '@/hooks/useToday';
import type { DateOrder } from '@/import-export/wordList/dateText';
import type { ImportAnswers, ImportQuestions } from '@/import-export/wordList/readEntries';
import { createStyles, radii, spacing } from '@/theme';

import { quoteText } from './importMessages';

const ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface QuestionProps<Value> {
  title: string;
  options: { value: Value; label: string; detail: string }[];
  answer: Value | undefined;
  onAnswer: (value: Value) => void;
}

function QuestionCard<Value extends string>(props: QuestionProps<Value>): ReactNode {
  const { title, options, answer, onAnswer } = props;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ value, label, detail }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${label}, ${detail}`}
            aria-checked={value === answer}
            onPress={() => onAnswer(value)}
            style={[styles.option, value === answer && styles.selectedOption]}
          >
            <Icon
              name={value === answer ? 'checkCircle' : 'circle'}
              color={value === answer ? 'primaryColor' : 'textMuted'}
              size={20}
            />
            <View style={styles.texts}>
              <AppText variant="secondaryStrong">{label}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

interface Props {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function DateQuestions({ questions, answers, onChange }: Props): ReactNode {
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  const { dateOrder, missingDate } = questions;
  return (
    <>
      {dateOrder && (
        <QuestionCard
          title={`Which day is ${quoteText(dateOrder.example)}?`}
          options={dateOrder.choices.map(({ order, date }) => ({
            value: order,
            label: formatFullDate(date),
            detail: ORDER_NAMES[order],
          }))}
          answer={answers.dateOrder}
          onAnswer={(order) => onChange({ ...answers, dateOrder: order })}
        />
      )}
      {missingDate && (
        <QuestionCard
          title={`${formatCount(missingDate.rowCount, 'row has', 'rows have')} no date. Which date fits?`}
          options={[
            { value: 'rowAbove', label: 'Row above', detail: 'The same date' },
            { value: 'today', label: 'Today', detail: formatFullDate(today) },
          ]}
          answer={answers.missingDate}
          onAnswer={(policy) => onChange({ ...answers, missingDate: policy })}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.medium },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minWidth: '45%',
    maxWidth: '100%',
    padding: spacing.small,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  selectedOption: { borderColor: colors.primaryColor, backgroundColor: colors.cardBackground },
  texts: { flexShrink: 1 },
}));
