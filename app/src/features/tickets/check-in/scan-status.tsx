import type { ScanResult } from '@wind-band/contract/tickets';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isConnectivityError } from '../../../api/errors';
import { joinDetails, useFormatters } from '../../../i18n/use-formatters';
import { Button, type ButtonProps } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SCAN_SEVERITIES, useFormatScanResult, type CheckInMutation } from './use-check-in';

const TONES = {
  neutral: { background: 'surface', content: 'text', icon: 'scan-outline' },
  success: { background: 'success', content: 'surface', icon: 'checkmark-circle' },
  warning: { background: 'accent', content: 'surface', icon: 'warning' },
  error: { background: 'danger', content: 'surface', icon: 'close-circle' },
} as const;

// The panel does not scroll, and the camera needs the rest of the screen.
const MAX_FONT_SCALE = 1.3;

/** A panel that stayed green would seem to admit the next guest, whose code the camera may not have read. */
const SUCCESS_DURATION_MS = 4000;

interface StatusPanelProps {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  action?: ButtonProps;
}

function StatusPanel({ tone, title, detail, action }: StatusPanelProps): ReactNode {
  const { background, content, icon } = TONES[tone];
  return (
    <Column gap="sm" padding="lg" align="center" justify="center" background={background} style={styles.panel}>
      <Icon name={icon} color={content} size={56} />
      <Text
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tone !== 'neutral' && styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="strong" color={content} align="center" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

function ResultPanel({ result, undoAction }: { result: ScanResult; undoAction?: ButtonProps }): ReactNode {
  const { t } = useTranslation('tickets');
  const formatScanResult = useFormatScanResult();
  const [isRecent, setIsRecent] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsRecent(false), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  const { status, ticket } = result;
  const holder = ticket
    ? joinDetails([t('serialNumber', { serialNumber: ticket.serialNumber }), ticket.holderName])
    : undefined;
  if (status !== 'checkedIn') {
    return <StatusPanel tone={SCAN_SEVERITIES[status]} title={formatScanResult(result)} detail={holder} />;
  }
  return isRecent ? (
    <StatusPanel tone="success" title={formatScanResult(result)} detail={holder} action={undoAction} />
  ) : (
    <StatusPanel
      tone="neutral"
      title={t('checkIn.ready')}
      detail={t('checkIn.previous', { holder })}
      action={undoAction}
    />
  );
}

interface ScanStatusProps {
  checkIn: CheckInMutation;
  /** Offered after a successful check-in. */
  undoAction?: ButtonProps;
}

export function ScanStatus({ checkIn, undoAction }: ScanStatusProps): ReactNode {
  const { t } = useTranslation('tickets');
  const { formatError } = useFormatters();

  if (checkIn.isIdle) return <StatusPanel tone="neutral" title={t('checkIn.ready')} />;
  if (checkIn.isPending) return <StatusPanel tone="neutral" title={t('checkIn.pending')} />;
  if (checkIn.isError) {
    const retryAction = { label: t('checkIn.retry'), onPress: () => checkIn.mutate(checkIn.variables) };
    return (
      <StatusPanel
        tone="error"
        title={t('checkIn.failed')}
        detail={formatError(checkIn.error)}
        action={isConnectivityError(checkIn.error) ? retryAction : undefined}
      />
    );
  }
  return <ResultPanel key={checkIn.submittedAt} result={checkIn.data} undoAction={undoAction} />;
}

const styles = StyleSheet.create({
  // Holds a result with two lines of detail, so that the camera's preview is not resized by each scan.
  panel: { minHeight: 248 },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
});
