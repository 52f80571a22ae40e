import type { ArticleStatus } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';

interface PublishButtonsProps {
  /** Undefined for a post that has not been saved yet. */
  savedStatus: ArticleStatus | undefined;
  /** The status of the save in progress. */
  pendingStatus: ArticleStatus | undefined;
  error: Error | null;
  fieldErrors: FieldErrors;
  /** Shown if `error` says that another save came first. */
  conflictActions: ReactNode;
  onSave: (status: ArticleStatus) => unknown;
  /** Offered if `error` says that someone else deleted the post. */
  onSaveAsNew: () => unknown;
}

/** The two ways to save an article or a column: as a draft, or published. */
export function PublishButtons({
  savedStatus,
  pendingStatus,
  error,
  fieldErrors,
  conflictActions,
  onSave,
  onSaveAsNew,
}: PublishButtonsProps): ReactNode {
  const { t } = useTranslation(['articles', 'common']);
  const isPublished = savedStatus === 'published';
  const errorCode = getErrorCode(error);

  return (
    <SubmitButton
      label={t(isPublished ? 'update' : 'publish')}
      error={error}
      fieldErrors={fieldErrors}
      errorActions={
        <>
          {errorCode === 'STALE_POST' && conflictActions}
          {errorCode === 'NOT_FOUND' && <Button variant="plain" label={t('saveAsNew')} onPress={onSaveAsNew} />}
        </>
      }
      isPending={pendingStatus === 'published'}
      onPress={() => onSave('published')}
      secondaryAction={{
        label: t(isPublished ? 'unpublish' : 'common:saveDraft'),
        isPending: pendingStatus === 'draft',
        onPress: () => onSave('draft'),
      }}
    />
  );
}
