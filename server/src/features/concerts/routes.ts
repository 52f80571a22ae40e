import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forAnyone } from '../../http/access';
import { listConcerts } from './list-queries';
import { getPublishedConcert } from './queries';

export const concertsRoutes = {
  list: forAnyone.concerts.list.handler(({ context, input }) =>
    listConcerts(context.database, input, getTokyoDate(context.clock.getCurrentTime())),
  ),
  get: forAnyone.concerts.get.handler(({ context, input }) => getPublishedConcert(context.database, input.concertId)),
};
