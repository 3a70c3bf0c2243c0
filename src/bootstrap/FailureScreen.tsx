import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { createStyles, sizes } from '@/theme';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on neither the journal nor the router. */
export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.groupedBackground },
  content: { flexGrow: 1, paddingVertical: sizes.touchTarget },
}));
