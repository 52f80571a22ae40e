import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { MAX_SCANNED_TEXT_LENGTH, type Scan, type ScanResult } from '@wind-band/contract/tickets';
import { getTokyoTime } from '@wind-band/contract/tokyo-time';
import { atom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { HapticKind } from '../../../ports/scanner';
import { useServices } from '../../../services-context';

/** Its variable is the scanned text. */
export type CheckInMutation = UseMutationResult<ScanResult, Error, string>;

export const SCAN_SEVERITIES: Record<ScanResult['status'], HapticKind> = {
  checkedIn: 'success',
  alreadyCheckedIn: 'warning',
  cancelled: 'error',
  otherConcert: 'error',
  unknown: 'error',
};

/** The ids of scans that got no response, by scanned text. The server may have recorded them. */
const unansweredScanIdsAtom = atom(() => new Map<string, string>());

export function useFormatScanResult(): (result: ScanResult) => string {
  const { t } = useTranslation('tickets');
  return ({ status, ticket }) =>
    t(`checkIn.statuses.${status}`, { time: ticket?.checkedInAt ? getTokyoTime(new Date(ticket.checkedInAt)) : '' });
}

/** Sends a scan and gives feedback on it. Sending the text of an unanswered scan again repeats that scan's id. */
export function useCheckIn(sendScan: (scan: Scan) => Promise<ScanResult>): CheckInMutation {
  const { t } = useTranslation('tickets');
  const { api, generateId, queryClient, scanner } = useServices();
  const formatScanResult = useFormatScanResult();
  const unansweredScanIds = useAtomValue(unansweredScanIdsAtom);

  return useMutation({
    meta: { hasInlineError: true, invalidates: 'none' },
    async mutationFn(text) {
      const scanId = unansweredScanIds.get(text) ?? generateId();
      unansweredScanIds.set(text, scanId);
      const result = await sendScan({ scanId, scannedText: text.slice(0, MAX_SCANNED_TEXT_LENGTH) });
      unansweredScanIds.delete(text);
      return result;
    },
    onSuccess(result) {
      scanner.playHaptic(SCAN_SEVERITIES[result.status]);
      AccessibilityInfo.announceForAccessibility(formatScanResult(result));
      void queryClient.invalidateQueries({ queryKey: api.tickets.getOverview.key() });
    },
    onError() {
      scanner.playHaptic('error');
      AccessibilityInfo.announceForAccessibility(t('checkIn.failed'));
    },
  });
}
