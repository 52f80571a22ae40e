import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

const MAX_DISPLAY_TITLE_LENGTH = 13;

interface MastheadProps {
  overline?: string;
  title: string;
  children?: ReactNode;
}

/** The centred opening of a detail screen, closed by a double rule. */
export function Masthead({ overline, title, children }: MastheadProps): ReactNode {
  return (
    <Column gap="sm" align="center" style={styles.masthead}>
      {overline !== undefined && (
        <Text variant="label" color="accent" align="center">
          {overline}
        </Text>
      )}
      <Text role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'} align="center">
        {title}
      </Text>
      {children}
      <Column style={styles.rule}>
        <Divider color="accent" />
        <Divider color="accent" />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  rule: { alignSelf: 'stretch', gap: 2, marginTop: SPACING.sm },
});
