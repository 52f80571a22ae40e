import type { ProgramFields } from '@wind-band/contract/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/section-header';
import { EmptyState } from '../../../ui/states';
import { MemberList, ProgramContent } from '../program-content';

export function ProgramPreview({ program }: { program: ProgramFields }): ReactNode {
  const { t } = useTranslation('programs');
  const { greeting, items, members, showsMembersOnWeb } = program;

  return (
    <>
      <ProgramContent greeting={greeting} items={items} />
      {items.length === 0 && <EmptyState icon="musical-notes-outline" title={t('builder.noPieces')} />}
      {members.length > 0 && (
        <SectionHeader title={t(showsMembersOnWeb ? 'builder.membersOnWeb' : 'builder.membersInApp')} />
      )}
      <MemberList members={members} />
    </>
  );
}
