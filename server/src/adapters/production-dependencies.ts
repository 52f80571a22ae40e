import type { Logger } from 'pino';
import type { ServerDependencies } from '../context';
import type { ImageGenerator } from '../ports/image-generator';
import type { PaymentProvider } from '../ports/payment-provider';
import type { ProductionSettings } from '../production-settings';
import { createApnsGateway } from './apns-gateway';
import { createFcmGateway } from './fcm-gateway';
import { createFcmTokenSource } from './fcm-token-source';
import { createOpenAiImageGenerator } from './openai-image-generator';
import { createPlatformPushSender, type PushGateway } from './platform-push-sender';
import { createRevenueCatPaymentProvider } from './revenuecat-payment-provider';
import { createSmtpMailer } from './smtp-mailer';
import { systemClock } from './system-clock';

function configureApns(settings: ProductionSettings): PushGateway | null {
  const { APNS_TEAM_ID: teamId, APNS_KEY_ID: keyId, APNS_PRIVATE_KEY: privateKey } = settings;
  if (!teamId || !keyId || !privateKey) return null;
  return createApnsGateway({
    origin: settings.APNS_ORIGIN,
    bundleId: settings.APNS_BUNDLE_ID,
    teamId,
    keyId,
    privateKey,
  });
}

function configureFcm({ FCM_ORIGIN: origin, FCM_SERVICE_ACCOUNT: account }: ProductionSettings): PushGateway | null {
  if (!account) return null;
  return createFcmGateway({ origin, projectId: account.project_id, getAccessToken: createFcmTokenSource(account) });
}

function configurePayments(settings: ProductionSettings): PaymentProvider | null {
  const { REVENUECAT_API_KEY: apiKey, REVENUECAT_WEBHOOK_AUTHORIZATION: webhookAuthorization } = settings;
  return apiKey && webhookAuthorization ? createRevenueCatPaymentProvider({ apiKey, webhookAuthorization }) : null;
}

function configureImageGeneration(settings: ProductionSettings): ImageGenerator | null {
  const { IMAGE_API_KEY: apiKey, IMAGE_API_URL: baseUrl, IMAGE_MODEL: model } = settings;
  return apiKey ? createOpenAiImageGenerator({ apiKey, baseUrl, model }) : null;
}

export function createProductionDependencies(settings: ProductionSettings, logger: Logger): ServerDependencies {
  const services = {
    apns: configureApns(settings),
    fcm: configureFcm(settings),
    payments: configurePayments(settings),
    imageGeneration: configureImageGeneration(settings),
  };
  for (const [service, adapter] of Object.entries(services)) {
    if (adapter === null) logger.warn({ service }, 'optional service is not configured and is unavailable');
  }

  return {
    logger,
    clock: systemClock,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    pushSender: createPlatformPushSender({ ios: services.apns, android: services.fcm }),
    paymentProvider: services.payments,
    imageGenerator: services.imageGeneration,
  };
}
