import { DAY_MS } from '@wind-band/contract/tokyo-time';
import type { ScheduledJob } from '../../jobs/job';
import { deleteMediaFilesJob, deleteUnreferencedMedia } from './deletion';

export const deleteUnreferencedMediaJob: ScheduledJob = {
  name: 'delete_unreferenced_media',
  schedule: '40 18 * * *',
  async run({ database, clock }) {
    const createdBefore = new Date(clock.getCurrentTime().getTime() - DAY_MS);
    await database.transaction().execute((transaction) => deleteUnreferencedMedia(transaction, createdBefore));
  },
};

export const mediaJobs = [deleteMediaFilesJob, deleteUnreferencedMediaJob];
