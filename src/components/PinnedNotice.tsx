import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Notice } from './Notice';

const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

/** A notice outside the scrolling content. Large text scrolls instead of filling the screen. */
export function PinnedNotice(props: ComponentProps<typeof Notice>): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={{ flexGrow: 0, maxHeight }}
    >
      <Notice {...props} />
    </ScrollView>
  );
}
