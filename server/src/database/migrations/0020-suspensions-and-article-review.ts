export const suspensionsAndArticleReviewMigration = `
-- A user cannot post while suspended_at is set.
alter table app_user
  add suspended_at timestamptz(3),
  add suspension_reason text,
  add check ((suspended_at is null) = (suspension_reason is null));
create index on app_user (suspended_at, id) where suspended_at is not null;

-- The reason of the report, without a reporter, that puts an article hidden by the filter in the review queue.
alter type report_reason add value 'blocked_word';
`;
