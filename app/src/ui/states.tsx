import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type DimensionValue } from 'react-native';
import { isConnectivityError } from '../api/errors';
import { useFormatters } from '../i18n/use-formatters';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { RowContainer } from './list-row';
import { Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What the user can do next. */
  action?: ButtonProps;
}

/** Scrolls only if its parent is too short for it, as with large text, so it also fits inside a list. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.emptyState}
      contentContainerStyle={styles.emptyStateContent}
    >
      <Icon name={icon} color="accent" size={40} />
      <Text variant="strong" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" align="center" style={styles.emptyStateMessage}>
          {message}
        </Text>
      )}
      {action && (
        <Column style={styles.emptyStateAction}>
          <Button variant="secondary" {...action} />
        </Column>
      )}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <EmptyState
      icon={isConnectivityError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={formatError(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const SKELETON_WIDTHS: DimensionValue[] = ['80%', '62%', '74%', '55%', '68%'];

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {SKELETON_WIDTHS.map((width, rowIndex) => (
        <RowContainer key={rowIndex}>
          <Column background="pressed" style={[styles.skeletonLine, { width, height: 16 }]} />
          <Column background="pressed" style={[styles.skeletonLine, { width: '40%', height: 11 }]} />
        </RowContainer>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 0 },
  emptyStateContent: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: 48 },
  // The width on a 360 pt screen, so that a message wraps at the same characters on wider screens.
  emptyStateMessage: { maxWidth: 312 },
  emptyStateAction: { minWidth: 160, marginTop: SPACING.sm },
  skeletonLine: { marginVertical: 3, borderRadius: 3 },
});
