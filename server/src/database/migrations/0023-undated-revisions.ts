export const undatedRevisionsMigration = `
-- The revisions of an undated archive competition recorded its sort key, April 1, as its date.
with undated as (
  select competition.id, change->>'after' as sort_date
  from competition
  join archive_import on archive_import.competition_id = competition.id
  join competition_revision on competition_revision.competition_id = competition.id and competition_revision.revision = 1
  cross join jsonb_array_elements(field_changes) as change
  where change->>'field' = 'date' and change->>'after' like '%-04-01'
    and (not has_date or date::text <> change->>'after')
)
update competition_revision set field_changes = (
  select coalesce(jsonb_agg(
    case when change->>'field' = 'date' and change->>'before' = sort_date then change || '{"before": ""}' else change end
  ), '[]')
  from jsonb_array_elements(field_changes) as change
  where not (change->>'field' = 'date' and revision = 1)
)
from undated where competition_id = undated.id;
`;
