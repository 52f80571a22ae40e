import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useStackNavigation } from '../../navigation/types';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING, useColors, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatPieceLine, type PieceLine } from './piece-lines';

/** A bare numeral needs only its label's width. */
function getLinkStyle({ title, isRequired }: PieceLine): ViewStyle {
  if (!isRequired) return styles.freePieceLink;
  return title.length === 1 ? styles.numeralLink : styles.requiredPieceLink;
}

function PieceLink({ line }: { line: PieceLine }): ReactNode {
  const { label, title, credits, piece } = line;
  const navigation = useStackNavigation();
  const content = (
    <>
      <Row gap="xs">
        <Text variant="caption" color="accent">
          {label}
        </Text>
        {piece !== null && <Icon name="chevron-forward" color="accent" size={11} />}
      </Row>
      {title !== '' && (
        <Text variant="caption" color="text">
          {title}
        </Text>
      )}
      {credits !== '' && <Text variant="caption">{credits}</Text>}
    </>
  );
  const style = getLinkStyle(line);
  if (piece === null) return <Column style={style}>{content}</Column>;

  return (
    <Touchable
      role="link"
      aria-label={`${label} ${formatPieceLine(line)}`}
      style={style}
      onPress={() => navigation.push('Piece', piece)}
    >
      {content}
    </Touchable>
  );
}

interface ResultRowProps {
  pieceLines: PieceLine[];
  /** Aligns the pieces with content that does not start at the row's edge. In points. */
  pieceIndent?: number;
  background?: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** A pressable row with links to its pieces. They are its siblings: a screen reader cannot reach nested controls. */
export function ResultRow({
  pieceLines,
  pieceIndent = 0,
  background = 'surface',
  onPress,
  children,
}: ResultRowProps): ReactNode {
  const colors = useColors();
  const hasPieces = pieceLines.length > 0;

  return (
    <Column background={background}>
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [
          styles.summary,
          hasPieces && styles.summaryAbovePieces,
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        {children}
      </Pressable>
      {hasPieces && (
        <Row gap="md" align="stretch" style={[styles.pieces, { marginLeft: pieceIndent }]}>
          {pieceLines.map((line) => (
            <PieceLink key={String(line.isRequired)} line={line} />
          ))}
        </Row>
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summaryAbovePieces: { paddingBottom: SPACING.xs },
  pieces: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  requiredPieceLink: { flex: 5, justifyContent: 'flex-start' },
  freePieceLink: { flex: 6, justifyContent: 'flex-start' },
  numeralLink: { justifyContent: 'flex-start' },
});
