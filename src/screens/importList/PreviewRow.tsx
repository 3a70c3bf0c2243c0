import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { isolateText, joinDetails, joinLabelParts } from '@/domain/formatting';
import { useDateFormatter } from '@/hooks/useToday';
import type { PlannedRow, RowOutcome } from '@/import-export/wordList/planImport';
import { createStyles, radii, spacing, type ColorToken } from '@/theme';

import { describeRowProblem, truncateText } from './importMessages';

const TEXT_INSET = 52;

const OUTCOME_BADGES: Partial<Record<RowOutcome, string>> = {
  newVersion: 'New version',
  newNote: 'New note',
  duplicate: 'Already there',
  overLimit: 'Won’t fit',
};

interface Props {
  row: PlannedRow;
  isExcluded: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (rowNumber: number) => void;
}

function getMark(outcome: RowOutcome, isExcluded: boolean): { name: IconName; color: ColorToken } {
  if (isExcluded) return { name: 'circle', color: 'textMuted' };
  if (outcome === 'overLimit') return { name: 'lock', color: 'textMuted' };
  if (outcome === 'duplicate') return { name: 'check', color: 'textMuted' };
  return { name: 'checkCircle', color: 'primaryColor' };
}

function EntryContent({ row: { entry, outcome }, isExcluded, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const { formatRelativeDate } = useDateFormatter();
  const { rowNumber, childForm, correctWord, meaning, heardOn, dateText } = entry;
  const date = heardOn ? formatRelativeDate(heardOn) : dateText || 'No date';
  const badge = isExcluded ? undefined : OUTCOME_BADGES[outcome];
  const textColor = isExcluded || outcome === 'duplicate' ? 'textMuted' : 'textPrimary';
  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabelParts(childForm, correctWord, date, meaning, badge)}
      aria-checked={!isExcluded}
      disabled={outcome === 'duplicate' && !isExcluded}
      onPress={() => onToggle(rowNumber)}
      style={styles.content}
    >
      <Icon {...getMark(outcome, isExcluded)} />
      <View style={styles.texts}>
        <View style={styles.formLine}>
          <AppText variant="childSmall" color={textColor} style={styles.form}>
            {childForm}
          </AppText>
          {badge && <Badge label={badge} />}
        </View>
        <AppText variant="secondary" color="textMuted">
          <AppText variant="secondary" color={textColor}>
            {isolateText(correctWord)}
          </AppText>
          {` · ${date}`}
        </AppText>
        {meaning ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {meaning}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

function ProblemContent({
  row: { entry },
  reason,
}: {
  row: PlannedRow;
  reason: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.content}>
      <Icon name="error" color="errorColor" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {joinDetails(
            `Row ${entry.rowNumber}`,
            truncateText(entry.correctWord || entry.childForm || entry.meaning),
          )}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {reason}
        </AppText>
      </View>
    </View>
  );
}

/** One row of the virtualized list. Together the rows form an inset card. */
export function PreviewRow(props: Props): ReactNode {
  const { row, isFirst, isLast } = props;
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider inset={TEXT_INSET} />}
      {row.problem ? (
        <ProblemContent row={row} reason={describeRowProblem(row.problem, row.entry.dateText)} />
      ) : (
        <EntryContent {...props} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { marginHorizontal: spacing.large, backgroundColor: colors.cardBackground },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small + 2,
  },
  texts: { flex: 1 },
  formLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  form: { maxWidth: '100%' },
}));
