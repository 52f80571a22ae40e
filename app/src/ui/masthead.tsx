import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

const MAX_DISPLAY_TITLE_LENGTH = 13;
/** How many full-width characters of the `title` variant fit on a line of a 360 pt screen. */
const MAX_LINE_LENGTH = 18;
const SPACE_BEFORE_LAST_JAPANESE_WORD = /\s(?=\S*[ぁ-ヶ一-龠]\S*$)/;
/** The position before a subtitle such as 〜感謝を込めて〜. */
const SUBTITLE_START = /(?<=\S)\s*(?=[〜～][^〜～]+[〜～]$)/;

interface MastheadProps {
  overline?: string;
  title: string;
  children?: ReactNode;
}

/** Japanese text wraps between any two characters, which can leave the last one alone on a line. */
function insertLineBreak(title: string): string {
  if (title.length <= MAX_LINE_LENGTH) return title;
  return title.replace(SUBTITLE_START.test(title) ? SUBTITLE_START : SPACE_BEFORE_LAST_JAPANESE_WORD, '\n');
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
        {insertLineBreak(title)}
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
