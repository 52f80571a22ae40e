import type { Ticket } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-formatters';
import { Chip, ChipBar } from '../../ui/chip';

interface TicketChipsProps {
  tickets: Ticket[];
  selectedId: string;
  onSelect: (ticketId: string) => void;
}

export function TicketChips({ tickets, selectedId, onSelect }: TicketChipsProps): ReactNode {
  const { t } = useTranslation('tickets');
  return (
    <ChipBar>
      {tickets.map(({ id, serialNumber, checkedInAt, cancelledAt }) => (
        <Chip
          key={id}
          role="radio"
          label={joinDetails([
            t('serialNumber', { serialNumber }),
            checkedInAt !== null && t('checkedIn'),
            cancelledAt !== null && t('cancelled'),
          ])}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipBar>
  );
}
