import type { PerformanceFields } from '@wind-band/contract/performances';
import type { Piece } from '@wind-band/contract/pieces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatRequiredPiece, toPiece } from '../pieces/piece';

export interface PieceLine {
  label: string;
  title: string;
  /** The composer and arranger, or an empty string. */
  credits: string;
  isRequired: boolean;
  /** Null if the row does not identify a piece, such as when it prints only a composer. */
  piece: Piece | null;
}

/** Returns the required and free pieces of a performance. An ensemble's piece is labelled with its instrumentation. */
export function usePieceLines(performance: PerformanceFields, year?: number): PieceLine[] {
  const { t } = useTranslation('competitions');
  const { requiredPieceNumber, requiredPiece, freePiece, composer, arranger, instrumentation } = performance;
  const requiredText = formatRequiredPiece(requiredPieceNumber, requiredPiece);
  const composerText = freePiece === null && composer !== null ? t('composer', { name: composer }) : composer;
  const credits = [composerText, arranger && t('arranger', { name: arranger })].filter(Boolean).join(' / ');

  const lines: PieceLine[] = [];
  if (requiredText !== '') {
    const piece = toPiece({ title: requiredPiece, year, requiredPieceNumber });
    lines.push({ label: t('requiredPiece'), title: requiredText, credits: '', isRequired: true, piece });
  }
  if (freePiece !== null || credits !== '' || instrumentation !== null) {
    const piece = freePiece === null ? null : toPiece({ title: freePiece, composer });
    lines.push({ label: instrumentation ?? t('freePiece'), title: freePiece ?? '', credits, isRequired: false, piece });
  }
  return lines;
}

export function formatPieceLine({ title, credits }: PieceLine): string {
  return [title, credits].filter(Boolean).join(' / ');
}

/** The pieces of a performance as plain text. ResultRow shows them as links. */
export function PieceLines({ performance }: { performance: PerformanceFields }): ReactNode {
  return usePieceLines(performance).map((line) => (
    <Row key={String(line.isRequired)} gap="sm" align="flex-start">
      <Text variant="caption" color="accent" style={{ flexShrink: 0, maxWidth: '50%' }}>
        {line.label}
      </Text>
      <Text variant="caption">{formatPieceLine(line)}</Text>
    </Row>
  ));
}
