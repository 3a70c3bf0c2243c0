import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useActionSheet } from '@/components/sheets/useActionSheet';
import { isolateText } from '@/domain/formatting';
import { reassignColumn } from '@/import-export/wordList/columns';
import { COLUMN_ROLES, type ColumnRole, type WordListColumn } from '@/import-export/wordList/types';

import { quoteText, truncateText } from './importMessages';

interface Props {
  profileName: string;
  columns: WordListColumn[];
  footer?: string;
  onChange: (columns: WordListColumn[]) => void;
}

export function ColumnGroup({ profileName, columns, footer, onChange }: Props): ReactNode {
  const showActionSheet = useActionSheet();
  const roleNames: Record<ColumnRole, string> = {
    childForm: `How ${isolateText(profileName)} says it`,
    correctWord: 'The real word',
    heardOn: 'Heard on',
    fallbackDate: 'Date, if none is given',
    meaning: 'Note',
    ignored: 'Leave out',
  };
  const formColumn = columns.find(({ role }) => role === 'childForm');
  const canSwap = formColumn && columns.some(({ role }) => role === 'correctWord');

  function chooseRole(column: WordListColumn): void {
    showActionSheet({
      title: `What is in the column with ${quoteText(column.example)}?`,
      actions: COLUMN_ROLES.map((role) => ({
        label: roleNames[role],
        isSelected: role === column.role,
        onPress: () => onChange(reassignColumn(columns, column.index, role)),
      })),
    });
  }

  return (
    <ListGroup title="Columns" footer={footer}>
      {columns.map((column) => (
        <ListRow
          key={column.index}
          label={column.name ? truncateText(column.name) : quoteText(column.example)}
          value={roleNames[column.role]}
          onPress={() => chooseRole(column)}
        />
      ))}
      {canSwap && (
        <ListRow
          icon="swap"
          tone="action"
          label="Swap the two words"
          onPress={() => onChange(reassignColumn(columns, formColumn.index, 'correctWord'))}
        />
      )}
    </ListGroup>
  );
}
