import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forAnyone, forEditor } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { listLikelyDuplicates } from './duplicate-query';
import { listConcerts, listConcertsForEditor } from './list-queries';
import { withdrawConcert } from './publication';
import { getConcertSubmission, getPublishedConcert } from './queries';
import { acceptConcert, attachFlyer, rejectConcert } from './review-service';
import { republishConcert, saveConcert, submitFlyer } from './service';

export const concertsRoutes = {
  list: forAnyone.concerts.list.handler(({ context, input }) =>
    listConcerts(context.database, input, getTokyoDate(context.clock.getCurrentTime())),
  ),
  get: forAnyone.concerts.get.handler(({ context, input }) => getPublishedConcert(context.database, input.concertId)),
  submitFlyer: forUnsuspendedUser.concerts.submitFlyer.handler(({ context, input }) => submitFlyer(context, input)),
  listForEditor: forEditor.concerts.listForEditor.handler(({ context, input }) =>
    listConcertsForEditor(context.database, input),
  ),
  getForEditor: forEditor.concerts.getForEditor.handler(({ context, input }) =>
    getConcertSubmission(context.database, input.concertId),
  ),
  save: forEditor.concerts.save.handler(({ context, input }) => saveConcert(context, input)),
  withdraw: forEditor.concerts.withdraw.handler(({ context, input }) => withdrawConcert(context, input.concertId)),
  republish: forEditor.concerts.republish.handler(({ context, input }) => republishConcert(context, input.concertId)),
  listDuplicates: forEditor.concerts.listDuplicates.handler(({ context, input }) =>
    listLikelyDuplicates(context.database, input),
  ),
  accept: forEditor.concerts.accept.handler(({ context, input }) => acceptConcert(context, input)),
  attach: forEditor.concerts.attach.handler(({ context, input }) => attachFlyer(context, input)),
  reject: forEditor.concerts.reject.handler(({ context, input }) =>
    rejectConcert(context, input.concertId, input.reason),
  ),
};
