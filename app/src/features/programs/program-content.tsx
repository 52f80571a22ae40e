import { formatCredits, type InstrumentSection, type ProgramItem } from '@wind-band/contract/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

function PartHeading({ part }: { part: ProgramItem }): ReactNode {
  return (
    <Column gap="xs" padding="lg">
      <Text role="heading" variant="title" color="accent" align="center">
        {part.title}
      </Text>
      {part.notes !== '' && (
        <Text variant="caption" align="center">
          {part.notes}
        </Text>
      )}
    </Column>
  );
}

function PieceRow({ piece }: { piece: ProgramItem }): ReactNode {
  const credits = formatCredits(piece, useLocale());
  return (
    <RowContainer>
      <Column gap="xs">
        <Text variant="title">{piece.title}</Text>
        {credits !== '' && <Text variant="caption">{credits}</Text>}
        {piece.notes !== '' && <Text>{piece.notes}</Text>}
      </Column>
    </RowContainer>
  );
}

export function ProgramContent({ greeting, items }: { greeting: string; items: ProgramItem[] }): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <>
      {greeting !== '' && (
        <>
          <SectionHeader title={t('greeting')} />
          <RowContainer>
            <Text>{greeting}</Text>
          </RowContainer>
        </>
      )}
      <SectionHeader title={t('pieces')} />
      {items.map((item, itemIndex) =>
        item.kind === 'part' ? <PartHeading key={itemIndex} part={item} /> : <PieceRow key={itemIndex} piece={item} />,
      )}
    </>
  );
}

export function MemberList({ members }: { members: InstrumentSection[] }): ReactNode {
  return members.map(({ instrument, names }, sectionIndex) => (
    <RowContainer key={sectionIndex}>
      <Text variant="label" color="accent">
        {instrument}
      </Text>
      <Row wrap style={{ columnGap: SPACING.xl }}>
        {names.map((name, nameIndex) => (
          <Text key={nameIndex}>{name}</Text>
        ))}
      </Row>
    </RowContainer>
  ));
}
