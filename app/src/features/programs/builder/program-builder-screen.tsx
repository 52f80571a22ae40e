import { useQuery } from '@tanstack/react-query';
import type { Program } from '@wind-band/contract/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { FreshQueryContent } from '../../../ui/query-content';
import { Footer, Screen } from '../../../ui/screen';
import { ScrollBody } from '../../../ui/scroll-body';
import { useHasPlan } from '../../plans/hooks';
import { ReadOnlyNotice } from '../../plans/read-only-notice';
import { ProgramEditor } from './program-editor';
import { ProgramPreview } from './program-preview';
import { TakedownNotice } from './takedown-notice';
import { useUnpublishAction } from './use-unpublish-action';

function ReadOnlyProgram({ concertId, program }: { concertId: string; program: Program }): ReactNode {
  const unpublishAction = useUnpublishAction(concertId);
  return (
    <>
      <ScrollBody>
        <ReadOnlyNotice />
        <TakedownNotice reason={program.takedownReason} />
        <ProgramPreview program={program} />
      </ScrollBody>
      {program.published && (
        <Footer>
          <Button variant="secondary" {...unpublishAction} />
        </Footer>
      )}
    </>
  );
}

export function ProgramBuilderScreen({ route }: ScreenProps<'ProgramBuilder'>): ReactNode {
  const { t } = useTranslation('programs');
  const { api } = useServices();
  const { concertId } = route.params;
  const canEdit = useHasPlan('concertmaster');
  const programQuery = useQuery(api.programs.get.queryOptions({ input: { concertId }, staleTime: 0 }));

  return (
    <Screen title={t('builder.title')}>
      <FreshQueryContent query={programQuery}>
        {(program) =>
          canEdit ? (
            <ProgramEditor concertId={concertId} program={program} />
          ) : (
            <ReadOnlyProgram concertId={concertId} program={program} />
          )
        }
      </FreshQueryContent>
    </Screen>
  );
}
