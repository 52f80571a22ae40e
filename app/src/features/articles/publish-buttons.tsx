import type { ArticleStatus } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { SubmitButton } from '../../ui/form/submit-button';

interface PublishButtonsProps {
  /** Undefined for a post that has not been saved yet. */
  savedStatus: ArticleStatus | undefined;
  /** The status of the save in progress. */
  pendingStatus: ArticleStatus | undefined;
  error: Error | null;
  /** Shown if `error` says that another save came first. */
  conflictActions: ReactNode;
  onSave: (status: ArticleStatus) => unknown;
}

/** The two ways to save an article or a column: as a draft, or published. */
export function PublishButtons({
  savedStatus,
  pendingStatus,
  error,
  conflictActions,
  onSave,
}: PublishButtonsProps): ReactNode {
  const { t } = useTranslation(['articles', 'common']);
  const isPublished = savedStatus === 'published';

  return (
    <SubmitButton
      label={t(isPublished ? 'update' : 'publish')}
      error={error}
      errorActions={getErrorCode(error) === 'STALE_POST' && conflictActions}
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
