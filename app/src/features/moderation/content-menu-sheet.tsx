import { useMutation } from '@tanstack/react-query';
import { REPORT_REASONS, type Author, type ContentReference, type ReportReason } from '@wind-band/contract/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useConfirm } from '../../ui/use-confirm';
import { useIsEditor } from '../account/hooks';
import { useEnsureSession } from '../auth/hooks';
import { useSetContentStatus } from './hooks';

export interface AuthoredContent extends ContentReference {
  author: Author;
}

interface MenuProps {
  content: AuthoredContent;
  onClose: () => void;
}

function RowSpinner(): ReactNode {
  return <ActivityIndicator color={useColors().accent} />;
}

function ReportReasonRows({ content: { kind, id }, onClose }: MenuProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api, dialogs } = useServices();
  const ensureSession = useEnsureSession();
  const reportContent = useMutation({
    meta: { invalidates: 'personal' },
    async mutationFn(reason: ReportReason) {
      await ensureSession();
      await api.moderation.report.call({ kind, id, reason });
    },
    onSuccess() {
      onClose();
      dialogs.showToast(t('reported'));
    },
  });

  return (
    <>
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          title={t(`reasons.${reason}`)}
          trailing={reportContent.isPending && reportContent.variables === reason && <RowSpinner />}
          onPress={reportContent.isPending ? undefined : () => reportContent.mutate(reason)}
        />
      ))}
      <Column padding="lg">
        <Text variant="caption">{t('reportPrivacy')}</Text>
      </Column>
    </>
  );
}

function BlockRow({ content: { author }, onClose }: MenuProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const ensureSession = useEnsureSession();
  const blockAuthor = useMutation({
    meta: { invalidates: 'personal' },
    async mutationFn() {
      await ensureSession();
      await api.moderation.blockUser.call({ userId: author.id });
    },
    onSuccess() {
      onClose();
      dialogs.showToast(t('blocked'));
    },
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('confirmBlock', { name: author.displayName }),
      message: t('confirmBlockMessage'),
      confirmLabel: t('block'),
      isDestructive: true,
    });
    if (isConfirmed) blockAuthor.mutate();
  }

  return (
    <ListRow
      icon="ban-outline"
      title={t('blockAuthor')}
      subtitle={t('blockHint')}
      trailing={blockAuthor.isPending && <RowSpinner />}
      onPress={confirmBlock}
    />
  );
}

function EditorRows({ content: { kind, id, author }, onClose }: MenuProps): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useStackNavigation();
  const setContentStatus = useSetContentStatus();

  function openAuthor(): void {
    onClose();
    navigation.push('ModeratedUser', { userId: author.id, kind });
  }

  return (
    <>
      <ListRow
        icon="eye-off-outline"
        title={t('hideForEveryone')}
        subtitle={t('hideHint')}
        trailing={setContentStatus.isPending && <RowSpinner />}
        onPress={() => setContentStatus.mutate({ kind, id, status: 'hidden' }, { onSuccess: onClose })}
      />
      <ListRow icon="person-outline" title={t('reviewAuthor')} subtitle={t('reviewAuthorHint')} onPress={openAuthor} />
    </>
  );
}

export function ContentMenuSheet(props: MenuProps): ReactNode {
  const { t } = useTranslation('moderation');
  const isEditor = useIsEditor();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <Sheet title={t(isReporting ? 'reportReason' : 'menu')} onClose={props.onClose}>
      <ScrollView>
        {isReporting ? (
          <ReportReasonRows {...props} />
        ) : (
          <>
            <ListRow
              icon="flag-outline"
              title={t('report')}
              subtitle={t('reportHint')}
              onPress={() => setIsReporting(true)}
            />
            <BlockRow {...props} />
            {isEditor && <EditorRows {...props} />}
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}
