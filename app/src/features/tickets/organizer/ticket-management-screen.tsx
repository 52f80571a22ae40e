import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { QueryContent } from '../../../ui/query-content';
import { Footer, Screen } from '../../../ui/screen';
import { ScrollBody } from '../../../ui/scroll-body';
import { EmptyState } from '../../../ui/states';
import { useHasPlan } from '../../plans/hooks';
import { ReadOnlyNotice } from '../../plans/read-only-notice';
import { BookingSection, IssuedTicketSection, TicketCounts } from './management-sections';
import { TicketSettingsSheet } from './ticket-settings-sheet';

export function TicketManagementScreen({ navigation, route }: ScreenProps<'TicketManagement'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const { concertId } = route.params;
  const canEdit = useHasPlan('concertmaster');
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const overviewQuery = useQuery(api.tickets.getOverview.queryOptions({ input: { concertId } }));
  const settings = overviewQuery.data?.settings ?? null;
  const editSettings = (): void => setIsEditingSettings(true);
  useRefetchOnFocus();

  return (
    <Screen title={t('organizer.title')}>
      <ScrollBody>
        <ReadOnlyNotice detail={t('organizer.checkInNeedsPlan')} />
        <QueryContent query={overviewQuery}>
          {(overview) =>
            settings === null ? (
              <EmptyState
                icon="ticket-outline"
                title={t('organizer.setUpTitle')}
                message={t('organizer.setUpHint')}
                action={{
                  label: t('organizer.setUp'),
                  variant: 'primary',
                  isDisabled: !canEdit,
                  onPress: editSettings,
                }}
              />
            ) : (
              <>
                <TicketCounts overview={overview} capacity={settings.capacity} />
                <BookingSection
                  concertId={concertId}
                  settings={settings}
                  isConcertBookable={overview.isConcertBookable}
                  onEditSettings={editSettings}
                />
                <IssuedTicketSection concertId={concertId} pdfRanges={overview.pdfRanges} />
              </>
            )
          }
        </QueryContent>
      </ScrollBody>
      {settings !== null && canEdit && (
        <Footer>
          <Button
            icon="scan-outline"
            label={t('organizer.startCheckIn')}
            onPress={() => navigation.navigate('CheckIn', { concertId })}
          />
        </Footer>
      )}
      {isEditingSettings && (
        <TicketSettingsSheet concertId={concertId} settings={settings} onClose={() => setIsEditingSettings(false)} />
      )}
    </Screen>
  );
}
