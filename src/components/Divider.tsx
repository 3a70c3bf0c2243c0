import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  return <View style={[useStyles().line, { marginStart: inset }]} />;
}

const useStyles = createStyles((colors) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.dividerColor },
}));
