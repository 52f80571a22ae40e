import { useMutation } from '@tanstack/react-query';
import type { Article } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RichTextView } from '../rich-text/rich-text-view';

type SavedPost = Pick<Article, 'title' | 'body' | 'status' | 'updatedAt'>;

interface SavedVersionButtonProps<Post> {
  fetchPost: () => Promise<Post>;
  onOverwrite: (savedPost: Post) => unknown;
}

/** After a save failed with STALE_POST: shows the stored article or column, and offers to overwrite it. */
export function SavedVersionButton<Post extends SavedPost>({
  fetchPost,
  onOverwrite,
}: SavedVersionButtonProps<Post>): ReactNode {
  const { t } = useTranslation('articles');
  const { formatTimestamp } = useFormatters();
  const loadPost = useMutation({ mutationFn: fetchPost, meta: { invalidates: 'personal' } });
  const { data: post, reset: closeSheet } = loadPost;

  function overwritePost(savedPost: Post): void {
    closeSheet();
    onOverwrite(savedPost);
  }

  return (
    <>
      <Button
        variant="plain"
        icon="eye-outline"
        label={t('showSavedVersion')}
        isPending={loadPost.isPending}
        onPress={() => loadPost.mutate()}
      />
      {post && (
        <Sheet
          title={t('savedVersion')}
          onClose={closeSheet}
          footer={<Button variant="destructive" label={t('overwrite')} onPress={() => overwritePost(post)} />}
        >
          <SheetBody>
            <Column>
              <Text variant="caption">{joinDetails([t(post.status), formatTimestamp(post.updatedAt)])}</Text>
              <Text variant="title">{post.title}</Text>
            </Column>
            <RichTextView document={post.body} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
