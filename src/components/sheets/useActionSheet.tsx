import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import type { IconName } from '../Icon';
import { CheckRow, ListRow } from '../ListRow';
import { useSheet } from './SheetHost';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the action one choice of several, with a check mark when true. */
  isSelected?: boolean;
  /** Runs after the sheet has closed, so it can open another sheet or a route. */
  onPress: () => unknown;
}

interface ActionSheetOptions {
  title: string;
  /** False entries are left out, so an action can be written as `condition && { … }`. */
  actions: (SheetAction | false)[];
}

interface Props extends ActionSheetOptions {
  onClose: (action?: SheetAction) => void;
}

function ActionList({ title, actions, onClose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText role="heading" variant="bodyStrong" isCentered>
        {title}
      </AppText>
      <View style={styles.group}>
        {actions
          .filter((action) => action !== false)
          .map((action, index) => {
            const { isSelected, isDestructive, ...content } = action;
            const rowProps = { ...content, onPress: () => onClose(action) };
            return (
              <Fragment key={index}>
                {index > 0 && <Divider inset={spacing.large} />}
                {isSelected === undefined ? (
                  <ListRow
                    {...rowProps}
                    hasChevron={false}
                    tone={isDestructive ? 'destructive' : 'default'}
                  />
                ) : (
                  <CheckRow {...rowProps} isChecked={isSelected} />
                )}
              </Fragment>
            );
          })}
      </View>
      <Button label="Cancel" variant="plain" onPress={() => onClose()} />
    </>
  );
}

export function useActionSheet(): (options: ActionSheetOptions) => void {
  const showSheet = useSheet();
  return (options) => {
    void showSheet<SheetAction>({
      title: options.title,
      renderContent: (close) => <ActionList {...options} onClose={close} />,
    }).then((action) => action?.onPress());
  };
}

const useStyles = createStyles((colors) => ({
  group: { borderRadius: radii.card, backgroundColor: colors.inputBackground },
}));
