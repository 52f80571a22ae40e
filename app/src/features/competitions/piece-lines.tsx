import { formatRequiredPieceNumber, type PerformanceFields } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function PieceLine({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Text variant="caption" color="accent" style={{ flexShrink: 0, maxWidth: '50%' }}>
        {label}
      </Text>
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

/** The required and free pieces of a performance. An ensemble's piece is labelled with its instrumentation. */
export function PieceLines({ performance }: { performance: PerformanceFields }): ReactNode {
  const { t } = useTranslation('competitions');
  const { requiredPieceNumber, requiredPiece, freePiece, composer, arranger, instrumentation } = performance;
  const requiredText = [requiredPieceNumber && formatRequiredPieceNumber(requiredPieceNumber), requiredPiece]
    .filter(Boolean)
    .join(' ');
  const freeText = [freePiece, composer, arranger && t('arranger', { name: arranger })].filter(Boolean).join(' / ');

  return (
    <>
      {requiredText !== '' && <PieceLine label={t('requiredPiece')} text={requiredText} />}
      {(freeText !== '' || instrumentation !== null) && (
        <PieceLine label={instrumentation ?? t('freePiece')} text={freeText} />
      )}
    </>
  );
}
