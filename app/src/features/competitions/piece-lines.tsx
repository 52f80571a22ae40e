import type { PerformanceFields } from '@wind-band/contract/performances';
import type { Piece } from '@wind-band/contract/pieces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatRequiredPiece, toPiece } from '../pieces/piece';

export interface PieceLine {
  label: string;
  text: string;
  isRequired: boolean;
  /** Null if the row does not identify a piece, such as when it prints only a composer. */
  piece: Piece | null;
}

/** Returns the required and free pieces of a performance. An ensemble's piece is labelled with its instrumentation. */
export function usePieceLines(performance: PerformanceFields, year?: number): PieceLine[] {
  const { t } = useTranslation('competitions');
  const { requiredPieceNumber, requiredPiece, freePiece, composer, arranger, instrumentation } = performance;
  const requiredText = formatRequiredPiece(requiredPieceNumber, requiredPiece);
  const freeText = [freePiece, composer, arranger && t('arranger', { name: arranger })].filter(Boolean).join(' / ');

  const lines: PieceLine[] = [];
  if (requiredText !== '') {
    const piece = toPiece({ title: requiredPiece, year, requiredPieceNumber });
    lines.push({ label: t('requiredPiece'), text: requiredText, isRequired: true, piece });
  }
  if (freeText !== '' || instrumentation !== null) {
    const piece = freePiece === null ? null : toPiece({ title: freePiece, composer });
    lines.push({ label: instrumentation ?? t('freePiece'), text: freeText, isRequired: false, piece });
  }
  return lines;
}

/** The pieces of a performance as plain text. ResultRow shows them as links. */
export function PieceLines({ performance }: { performance: PerformanceFields }): ReactNode {
  return usePieceLines(performance).map(({ label, text, isRequired }) => (
    <Row key={String(isRequired)} gap="sm" align="flex-start">
      <Text variant="caption" color="accent" style={{ flexShrink: 0, maxWidth: '50%' }}>
        {label}
      </Text>
      <Text variant="caption">{text}</Text>
    </Row>
  ));
}
