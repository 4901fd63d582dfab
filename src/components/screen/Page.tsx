import { createContext, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { usePageScrolling } from './usePageScrolling';

/** False where content reaches the screen's edges, and so must bring its own margins. */
export const PaddedContext = createContext(true);

/** A scrolling body with a page's margins. */
export const Page = ({
  fullWidth,
  children,
}: {
  fullWidth?: boolean;
  children: ReactNode;
}) => (
  <ScrollView {...usePageScrolling(fullWidth)}>
    <PaddedContext value>{children}</PaddedContext>
  </ScrollView>
);
