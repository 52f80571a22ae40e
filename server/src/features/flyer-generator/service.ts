import { FlyerPreview, type FlyerDesign, type FlyerSetup } from '@wind-band/contract/flyer-generator';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { renderInChildProcess } from '../../rendering/renderer-process';
import { updateConcertState } from '../concerts/queries';
import { readImageFile } from '../media/files';
import { storeImage } from '../media/service';
import { requireActiveOrganizer, requireOrganizer } from '../organizers/access';
import { countRemainingBackgrounds } from './backgrounds';
import { getDefaultContent } from './default-content';
import { hasBackground, listBackgrounds } from './queries';
import type { Flyer } from './rendering/render-flyer';

const PRINT_DOTS_PER_INCH = 300;
const SCREEN_DOTS_PER_INCH = 136;

async function readBackgroundBase64(
  { database, config }: UserContext,
  { concertId, backgroundId }: FlyerDesign,
): Promise<string | null> {
  if (backgroundId === null) return null;
  if (!(await hasBackground(database, concertId, backgroundId))) {
    throw new ApiError('NOT_FOUND', `backgroundId=${backgroundId} is no background of concertId=${concertId}`);
  }
  return (await readImageFile(config, backgroundId, 'full')).toString('base64');
}

async function renderConcertFlyer(
  context: UserContext,
  input: FlyerDesign,
  dotsPerInch: number,
): Promise<FlyerPreview> {
  await requireActiveOrganizer(context, input.concertId);

  const output = await renderInChildProcess(context, 'flyer', {
    ...input,
    url: `${context.config.publicUrl}/concerts/${input.concertId}`,
    backgroundBase64: await readBackgroundBase64(context, input),
    dotsPerInch,
  } satisfies Flyer);
  return FlyerPreview.assert(JSON.parse(output.toString()));
}

export async function getFlyerSetup(context: UserContext, concertId: string): Promise<FlyerSetup> {
  await requireOrganizer(context, concertId);
  return {
    content: await getDefaultContent(context.database, concertId),
    backgrounds: await listBackgrounds(context.database, concertId),
    remainingBackgroundCount: context.imageGenerator === null ? null : await countRemainingBackgrounds(context),
  };
}

export function previewFlyer(context: UserContext, input: FlyerDesign): Promise<FlyerPreview> {
  return renderConcertFlyer(context, input, SCREEN_DOTS_PER_INCH);
}

export async function createPrintFile(context: UserContext, input: FlyerDesign): Promise<Buffer> {
  const { jpegBase64 } = await renderConcertFlyer(context, input, PRINT_DOTS_PER_INCH);
  return Buffer.from(jpegBase64, 'base64');
}

export async function setConcertFlyer(context: UserContext, input: FlyerDesign): Promise<void> {
  const { jpegBase64 } = await renderConcertFlyer(context, input, SCREEN_DOTS_PER_INCH);
  const image = await storeImage(context, context.user.id, Buffer.from(jpegBase64, 'base64'));
  await updateConcertState(context.database, input.concertId, { flyerMediaId: image.id });
}
