import type { Competition } from '@wind-band/contract/competitions';
import { findContributionError } from '@wind-band/contract/contributions';
import { listRowEdits, MAX_ROW_EDIT_COUNT } from '@wind-band/contract/row-changes';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContributionFormValues } from './form-values';

/** Returns the message for a violated rule that spans several fields, or null. */
export function useContentError(
  control: Control<typeof ContributionFormValues.inferIn, unknown, unknown>,
  competition: Competition | null,
): string | null {
  const { t } = useTranslation('contributions');
  const [baseRows, rows, photos, sourceUrl] = useWatch({ control, name: ['baseRows', 'rows', 'photos', 'sourceUrl'] });
  const editCount = listRowEdits(baseRows, rows).length;
  if (editCount > MAX_ROW_EDIT_COUNT) return t('form.tooManyChanges', { limit: MAX_ROW_EDIT_COUNT });

  const errorCode = findContributionError({
    hasPhoto: photos.length > 0,
    hasLink: sourceUrl !== null && sourceUrl.trim() !== '',
    hasContent: editCount > 0 || competition === null,
  });
  return errorCode === null ? null : t(`errors.${errorCode}`);
}
