import type { ScheduledJob } from '../../jobs/job';
import { deleteMediaFilesJob, deleteUnreferencedMedia } from './deletion';

const UNREFERENCED_RETENTION_MS = 24 * 60 * 60 * 1000;

export const deleteUnreferencedMediaJob: ScheduledJob = {
  name: 'delete_unreferenced_media',
  schedule: '40 18 * * *',
  async run({ database, clock }) {
    const createdBefore = new Date(clock.getCurrentTime().getTime() - UNREFERENCED_RETENTION_MS);
    await database.transaction().execute((transaction) => deleteUnreferencedMedia(transaction, createdBefore));
  },
};

export const mediaJobs = [deleteMediaFilesJob, deleteUnreferencedMediaJob];
