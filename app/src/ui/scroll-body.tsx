import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from './theme';

/** Scrolling content of a screen that has neither a list nor a form. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: SPACING.xl }}>
      {children}
    </ScrollView>
  );
}
