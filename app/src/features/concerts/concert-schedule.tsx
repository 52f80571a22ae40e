import type { Concert } from '@wind-band/contract/concerts';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../../api/paging';
import { useLocale } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { PagedList } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { ConcertRow } from './concert-row';

const MONTH_FORMAT: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', timeZone: 'UTC' };

interface ConcertScheduleProps {
  query: PagedQuery<Concert>;
  header: ReactElement;
  emptyState: ReactElement;
}

function getMonth(concert: Concert | undefined): string | undefined {
  return concert?.date.slice(0, 'YYYY-MM'.length);
}

/** Concerts in one section per month. */
export function ConcertSchedule(props: ConcertScheduleProps): ReactNode {
  const navigation = useStackNavigation();
  const locale = useLocale();

  return (
    <PagedList
      {...props}
      getKey={(concert) => concert.id}
      renderItem={(concert, { previousItem }) => (
        <>
          {getMonth(concert) !== getMonth(previousItem) && (
            <SectionHeader title={new Date(concert.date).toLocaleDateString(locale, MONTH_FORMAT)} />
          )}
          <ConcertRow
            concert={concert}
            onPress={() => navigation.navigate('ConcertDetail', { concertId: concert.id })}
          />
        </>
      )}
    />
  );
}
