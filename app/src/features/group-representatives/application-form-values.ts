import { ApplicationInput } from '@wind-band/contract/group-representatives';
import { GroupInput, GroupSummary } from '@wind-band/contract/groups';
import { FormImage } from '../media/form-image';

const ApplicantValues = ApplicationInput.pick('applicationId', 'roleTitle', 'note').merge({
  proofPhotos: FormImage.array().atLeastLength(1),
});

export const ApplicationFormValues = ApplicantValues.merge({ isUnlisted: 'false', group: GroupSummary }).or(
  ApplicantValues.merge({ isUnlisted: 'true', newGroup: GroupInput }),
);
export type ApplicationFormValues = typeof ApplicationFormValues.infer;

export const EMPTY_FORM_VALUES = {
  isUnlisted: false,
  newGroup: { name: '', kana: '', municipality: '' },
  roleTitle: '',
  note: '',
  proofPhotos: [],
};

export function toApplicationInput(values: ApplicationFormValues, proofId: string | undefined): ApplicationInput {
  const target = values.isUnlisted
    ? { groupId: null, newGroup: values.newGroup }
    : { groupId: values.group.id, newGroup: null };
  return ApplicationInput.assert({ ...values, ...target, proofId });
}
