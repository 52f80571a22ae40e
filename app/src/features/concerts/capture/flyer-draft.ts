import { FlyerInput } from '@wind-band/contract/concerts';
import { FormImage } from '../../media/form-image';

/** Each capture has a draft of its own, named `flyer:ID`. */
export const FLYER_DRAFT_KIND = 'flyer';

/** FlyerInput with the photo on the phone, which is null until it is taken, in place of its upload. */
export const FlyerDraft = FlyerInput.omit('flyerMediaId').merge({ photo: FormImage.or('null') });
export type FlyerDraft = typeof FlyerDraft.infer;
