export const filterIndexesMigration = `
-- Without these, a filter that few rows pass reads most of its table.
create index on competition (level, date, name, id) where status = 'published';
create index on competition (category, date, level, name, id) where status = 'published';
create index on competition using gin (prefectures) where status = 'published';
create index on article ((case when is_hidden then 'hidden' else 'visible' end), published_at, id)
  where status = 'published';
`;
