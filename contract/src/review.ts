import { Text } from './fields';

export const MAX_REJECTION_REASON_LENGTH = 500;

/** What an editor tells the submitter of something that is rejected. */
export const RejectionReason = Text.to(`1 <= string <= ${MAX_REJECTION_REASON_LENGTH}`);
