import type { ReactNode } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface Props extends ScreenFrameProps {
  children: ReactNode;
}

/** A scrolling screen. Outside the tabs it has a back button. */
export function Screen({ children, ...frameProps }: Props): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ heading, paddingBottom, scrollProps }) => (
        <ScrollContent {...scrollProps} paddingBottom={paddingBottom}>
          {heading}
          {children}
        </ScrollContent>
      )}
    />
  );
}
