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
import { getErrorCode } from '../../api/errors';
import { useServices } from '../../services-context';
import { ChoiceField } from '../../ui/form/choice-fields';
import { FormBody } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { FormImage } from '../media/form-image';
import { ImageField } from '../media/image-field';
import { UploadProgress } from '../media/upload-progress';
import { useImageUpload } from '../media/use-image-upload';
import { RichTextField } from '../rich-text/rich-text-field';
import { DeletePostButton } from './delete-post-button';
import { PublishButtons } from './publish-buttons';
import { SavedVersionButton } from './saved-version-button';

const ArticleFormValues = ArticleSaveInput.omit('photoIds', 'status').merge({
  photos: FormImage.array().atMostLength(MAX_ARTICLE_PHOTO_COUNT),
});
type ArticleSubmission = typeof ArticleFormValues.infer & { status: ArticleStatus };

/** Edits `article`, or writes a new article if it is undefined. */
export function ArticleForm({ groupId, article }: { groupId: string; article?: Article }): ReactNode {
  const { t } = useTranslation(['articles', 'common']);
  const { api, generateId } = useServices();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ArticleFormValues, {
    groupId,
    articleId: article?.id ?? generateId(),
    expectedRevision: article?.revision ?? 0,
    kind: article?.kind ?? 'activity',
    title: article?.title ?? '',
    body: article?.body ?? buildRichText(''),
    photos: article?.photos ?? [],
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { closeForm } = useFormDraft(`article:${groupId}:${article?.id ?? 'new'}`, form);

  const saveArticle = useMutation({
    meta: { hasInlineError: true },
    mutationFn: async ({ photos, ...fields }: ArticleSubmission) =>
      api.articles.save.call({ ...fields, photoIds: await uploadImages(photos) }),
    onSuccess: (_result, { status }) => closeForm(article?.isHidden ? t('common:saved') : t(`toasts.${status}`)),
  });

  function submitForm(status: ArticleStatus): Promise<void> {
    return form.handleSubmit((values) => saveArticle.mutate({ ...values, status }))();
  }

  function overwriteArticle(savedArticle: Article, status: ArticleStatus): Promise<void> {
    // A photo that the other save removed stays removed, because only its uploader may attach it again.
    const photos = form
      .getValues('photos')
      .filter((photo) => !('id' in photo) || savedArticle.photos.some(({ id }) => id === photo.id));
    form.setValue('photos', photos);
    form.setValue('expectedRevision', savedArticle.revision);
    return submitForm(status);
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
            errorActions={
              saveArticle.isError &&
              getErrorCode(saveArticle.error) === 'STALE_POST' && (
                <SavedVersionButton
                  fetchPost={() => api.articles.getForRepresentative.call({ articleId: form.getValues('articleId') })}
                  onOverwrite={(savedArticle) => overwriteArticle(savedArticle, saveArticle.variables.status)}
                />
              )
            }
            onSave={submitForm}
          />
        </>
      }
    >
      {article?.isHidden && <Notice tone="danger" message={t('hiddenNotice')} />}
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        hint={kind === 'recruitment' ? t('recruitmentHint') : undefined}
        options={ARTICLE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('title')} />
      <RichTextField control={control} name="body" label={t('body')} />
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
