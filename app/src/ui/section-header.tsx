import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Row gap="md" background="background" style={styles.header}>
      <Text role="heading" variant="label" color="accent" style={styles.title}>
        {title}
      </Text>
      <Column flex={1}>
        <Divider color="accent" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { letterSpacing: 1 },
});
