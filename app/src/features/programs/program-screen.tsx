import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useEnsureSession, useHasSession } from '../auth/hooks';
import { useConcert, useFormatSchedule } from '../concerts/hooks';
import { usePublishedProgram } from './hooks';
import { MemberList, ProgramContent } from './program-content';

function ConcertMasthead({ concertId }: { concertId: string }): ReactNode {
  const formatSchedule = useFormatSchedule();
  const concert = useConcert(concertId).data;
  if (concert === undefined) return null;

  return (
    <Masthead overline={concert.group?.name} title={concert.title}>
      <Text variant="caption" align="center">
        {`${formatSchedule(concert)}\n${concert.venue}`}
      </Text>
    </Masthead>
  );
}

/** The server sends members' names only with a session, which keeps them from crawlers. A guest's is enough. */
function PublishedMembers({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('programs');
  const { api } = useServices();
  const hasSession = useHasSession();
  const ensureSession = useEnsureSession();
  const startSession = useMutation({ mutationFn: () => ensureSession(), meta: { invalidates: 'none' } });
  const membersQuery = useQuery(
    api.programs.listMembers.queryOptions({
      input: { concertId },
      enabled: hasSession,
      meta: { isSavedOffline: true },
    }),
  );

  if (hasSession) {
    return <QueryContent query={membersQuery}>{(members) => <MemberList members={members} />}</QueryContent>;
  }
  return (
    <Column padding="lg">
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('showMembers')}
        isPending={startSession.isPending}
        onPress={() => startSession.mutate()}
      />
    </Column>
  );
}

export function ProgramScreen({ route }: ScreenProps<'Program'>): ReactNode {
  const { t } = useTranslation('programs');
  const { concertId } = route.params;
  const programQuery = usePublishedProgram(concertId);

  return (
    <Screen title={t('title')}>
      <QueryContent query={programQuery}>
        {(program) =>
          program === null ? (
            <EmptyState icon="book-outline" title={t('notPublished')} />
          ) : (
            <ScrollBody>
              <ConcertMasthead concertId={concertId} />
              <ProgramContent greeting={program.greeting} items={program.items} />
              {program.hasMembers && (
                <>
                  <SectionHeader title={t('members')} />
                  <PublishedMembers concertId={concertId} />
                </>
              )}
            </ScrollBody>
          )
        }
      </QueryContent>
    </Screen>
  );
}
