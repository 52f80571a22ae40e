import { useMutation } from '@tanstack/react-query';
import type { GroupSummary } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useIsSignedIn, useRequireSignIn } from '../auth/hooks';
import { useGroup } from '../groups/hooks';
import { ImageField } from '../media/image-field';
import { UploadProgress } from '../media/upload-progress';
import { useImageUpload } from '../media/use-image-upload';
import { ApplicationFormValues, EMPTY_FORM_VALUES, toApplicationInput } from './application-form-values';
import { ApplicationGroupFields } from './application-group-fields';

function ApplicationForm({ group }: { group?: GroupSummary }): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api, generateId } = useServices();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ApplicationFormValues, { ...EMPTY_FORM_VALUES, applicationId: generateId(), group });
  const { closeForm } = useFormDraft(`application:${group?.id ?? 'any'}`, form);
  const submitApplication = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(values: ApplicationFormValues) {
      const [proofId] = await uploadImages(values.proofPhotos);
      await api.groupRepresentatives.submitApplication.call(toApplicationInput(values, proofId));
    },
    onSuccess: () => closeForm(t('submitted')),
  });

  return (
    <FormBody
      footer={
        <>
          <UploadProgress progress={progress} />
          <SubmitButton
            label={t(isSignedIn ? 'submit' : 'signInToSubmit')}
            error={submitApplication.error}
            fieldErrors={form.formState.errors}
            isPending={submitApplication.isPending}
            onPress={form.handleSubmit((values) => requireSignIn(() => submitApplication.mutate(values)))}
          />
        </>
      }
    >
      <Notice message={t('applyHint')} />
      <ApplicationGroupFields control={form.control} />
      <TextField control={form.control} name="roleTitle" label={t('roleTitle')} hint={t('roleTitleHint')} />
      <TextField control={form.control} name="note" label={t('note')} hint={t('noteHint')} multiline />
      <ImageField control={form.control} name="proofPhotos" label={t('proof')} hint={t('proofHint')} maxCount={1} />
    </FormBody>
  );
}

function ListedGroupApplicationForm({ groupId }: { groupId: string }): ReactNode {
  return <QueryContent query={useGroup(groupId)}>{(group) => <ApplicationForm group={group} />}</QueryContent>;
}

export function ApplicationScreen({ route }: ScreenProps<'RepresentativeApplication'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation('groupRepresentatives');
  return (
    <Screen title={t('applicationTitle')}>
      {groupId === undefined ? <ApplicationForm /> : <ListedGroupApplicationForm groupId={groupId} />}
    </Screen>
  );
}
