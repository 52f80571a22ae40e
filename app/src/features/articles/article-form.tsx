import { useMutation } from '@tanstack/react-query';
import {
  ARTICLE_KINDS,
  ArticleSaveInput,
  MAX_ARTICLE_PHOTO_COUNT,
  type Article,
  type ArticleStatus,
} from '@wind-band/contract/articles';
import { buildRichText } from '@wind-band/contract/rich-text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ChoiceField } from '../../ui/form/choice-fields';
import { EditConflictActions } from '../../ui/form/edit-conflict-actions';
import { FormBody } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { FormImage } from '../media/form-image';
import { ImageField } from '../media/image-field';
import { UploadProgress } from '../media/upload-progress';
import { useImageUpload } from '../media/use-image-upload';
import { RichTextField } from '../rich-text/rich-text-field';
import { DeletePostButton } from './delete-post-button';
import { PublishButtons } from './publish-buttons';
import { VisibilityNotice } from './visibility-notice';

const ArticleFormValues = ArticleSaveInput.omit('photoIds', 'status').merge({
  photos: FormImage.array().atMostLength(MAX_ARTICLE_PHOTO_COUNT),
});
type ArticleFormValues = typeof ArticleFormValues.infer;

function toFormValues({ id, revision, group, kind, title, body, photos }: Article): ArticleFormValues {
  return { articleId: id, expectedRevision: revision, groupId: group.id, kind, title, body, photos };
}

function buildEmptyValues(articleId: string, groupId: string): ArticleFormValues {
  return { articleId, expectedRevision: 0, groupId, kind: 'activity', title: '', body: buildRichText(''), photos: [] };
}

export function getArticleDraftName(groupId: string, articleId: string = 'new'): string {
  return `article:${groupId}:${articleId}`;
}

/** Edits `article`, or writes a new article if it is undefined. */
export function ArticleForm({ groupId, article }: { groupId: string; article?: Article }): ReactNode {
  const { t } = useTranslation(['articles', 'common']);
  const { api, dialogs, generateId } = useServices();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(
    ArticleFormValues,
    article ? toFormValues(article) : buildEmptyValues(generateId(), groupId),
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { closeForm } = useFormDraft(getArticleDraftName(groupId, article?.id), form);

  const saveArticle = useMutation({
    meta: { hasInlineError: true },
    mutationFn: async ({ photos, ...fields }: ArticleFormValues & { status: ArticleStatus }) =>
      api.articles.save.call({ ...fields, photoIds: await uploadImages(photos) }),
    onSuccess({ status, isHidden, isInReview }) {
      closeForm(isHidden ? t('common:saved') : t(`toasts.${status}`));
      if (isInReview && status === 'published') dialogs.showAlert(t('inReviewNotice'));
    },
  });

  /** Also drops from the form the photos that the other save removed, because only their uploader may attach them. */
  async function fetchSavedValues(): Promise<ArticleFormValues> {
    const savedArticle = await api.articles.getForRepresentative.call({ articleId: form.getValues('articleId') });
    const savedPhotoIds = savedArticle.photos.map((photo) => photo.id);
    const photos = form.getValues('photos').filter((photo) => !('id' in photo) || savedPhotoIds.includes(photo.id));
    form.setValue('photos', photos);
    return toFormValues(savedArticle);
  }

  /** The stored photos were deleted with the article, so only those on the phone remain. */
  function saveAsNewDraft(values: ArticleFormValues): void {
    const photos = values.photos.filter((photo) => !('id' in photo));
    saveArticle.mutate({ ...values, photos, expectedRevision: 0, status: 'draft' });
  }

  return (
    <FormBody
      footer={
        <>
          <UploadProgress progress={progress} />
          <PublishButtons
            savedStatus={article?.status}
            pendingStatus={saveArticle.isPending ? saveArticle.variables.status : undefined}
            error={saveArticle.error}
            fieldErrors={form.formState.errors}
            conflictActions={
              <EditConflictActions form={form} fetchSavedValues={fetchSavedValues} onResolved={saveArticle.reset} />
            }
            onSave={(status) => form.handleSubmit((values) => saveArticle.mutate({ ...values, status }))()}
            onSaveAsNew={form.handleSubmit(saveAsNewDraft)}
          />
        </>
      }
    >
      {article && <VisibilityNotice article={article} />}
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        hint={kind === 'recruitment' ? t('recruitmentHint') : undefined}
        options={ARTICLE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('title')} />
      <RichTextField control={control} name="body" label={t('body')} hint={t('bodyHint')} />
      <ImageField
        control={control}
        name="photos"
        label={t('photos', { limit: MAX_ARTICLE_PHOTO_COUNT })}
        hint={t('photosHint')}
        maxCount={MAX_ARTICLE_PHOTO_COUNT}
      />
      {article && (
        <DeletePostButton
          question={t('confirmDelete')}
          deletePost={() => api.articles.delete.call({ articleId: article.id })}
          onDeleted={() => closeForm(t('common:deleted'))}
        />
      )}
    </FormBody>
  );
}
