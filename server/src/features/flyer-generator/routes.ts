import { forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { generateBackground } from './backgrounds';
import { getFlyerSetup, previewFlyer, setConcertFlyer } from './service';

export const flyerGeneratorRoutes = {
  getSetup: forUser.flyerGenerator.getSetup.handler(({ context, input }) => getFlyerSetup(context, input.concertId)),
  generateBackground: forUser.flyerGenerator.generateBackground.handler(({ context, input }) =>
    generateBackground(context, input),
  ),
  preview: forUser.flyerGenerator.preview.handler(({ context, input }) => previewFlyer(context, input)),
  setConcertFlyer: forUnsuspendedUser.flyerGenerator.setConcertFlyer.handler(({ context, input }) =>
    setConcertFlyer(context, input),
  ),
};
