import type { Competition } from '@wind-band/contract/competitions';
import { findSingleGroupType, normalizeDivision } from '@wind-band/contract/division';
import type { ImportInput, MergeTargetQuery } from '@wind-band/contract/result-import';
import type { ServerContext, UserContext } from '../../context';
import { writeRevision } from '../competitions/revision-writer';
import { getCompetition } from '../competitions/service';
import { storeChosenAlias } from '../schools/name-matcher';
import { listCompetitionsInArea } from './queries';

export async function listMergeTargets(context: ServerContext, query: MergeTargetQuery): Promise<Competition[][]> {
  const competitions = await listCompetitionsInArea(context.database, query);
  return Promise.all(
    query.divisions.map(({ division, date }) => {
      const targets = competitions.filter(
        (target) => target.date === date && target.normalizedDivision === normalizeDivision(division),
      );
      return Promise.all(targets.map(({ id }) => getCompetition(context, id)));
    }),
  );
}

/** Saves all competitions and aliases of a sheet, or none. */
export async function publishImport(
  { database, user, clock }: UserContext,
  { competitions, aliases }: ImportInput,
): Promise<void> {
  const author = { editorId: user.id, savedAt: clock.getCurrentTime() };
  // Locking in id order keeps two imports of the same competitions from deadlocking.
  const sortedCompetitions = [...competitions].sort((left, right) =>
    left.competitionId.localeCompare(right.competitionId),
  );

  await database.transaction().execute(async (transaction) => {
    for (const input of sortedCompetitions) await writeRevision(transaction, input, author);

    for (const { name, groupId } of aliases) {
      const competition = competitions.find(({ performances }) =>
        performances.some((row) => row.groupIds.includes(groupId)),
      );
      const isSharedName = aliases.some((alias) => alias.name === name && alias.groupId !== groupId);
      if (competition === undefined || isSharedName) continue;
      const groupType = findSingleGroupType(competition.division);
      await storeChosenAlias(transaction, { name, prefectures: competition.prefectures, groupType }, groupId);
    }
  });
}
