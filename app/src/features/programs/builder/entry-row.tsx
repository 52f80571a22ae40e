import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/button';
import { FieldError } from '../../../ui/form/field';
import { Row } from '../../../ui/layout';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface EntryRowProps {
  title: string;
  subtitle: string;
  background?: ColorName;
  hasError?: boolean;
  index: number;
  entryCount: number;
  onEdit: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A row of the program and survey builders, which opens for editing and moves up or down. */
export function EntryRow({
  title,
  subtitle,
  background,
  hasError,
  index,
  entryCount,
  onEdit,
  onMove,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation('programs');
  const label = title.trim() || t('builder.untitled');

  return (
    <RowContainer background={background}>
      <Row>
        <Touchable onPress={onEdit} style={{ flex: 1 }}>
          <Text variant="subtitle">{label}</Text>
          {subtitle !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          <FieldError message={hasError ? t('builder.entryError') : undefined} />
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={t('builder.moveUp', { title: label })}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('builder.moveDown', { title: label })}
          isDisabled={index === entryCount - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    </RowContainer>
  );
}
