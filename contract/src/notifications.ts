import { oc } from '@orpc/contract';
import { Id, Locale, NoContent } from './fields';
import { type } from './schema';

export const MAX_PUSH_TOKEN_LENGTH = 1024;

/** The Android notification channel of each push type. The channels correspond to the two toggles on My Page. */
export const PUSH_CHANNEL_IDS = { result: 'groups', concert: 'groups', other: 'other' } as const;

/** The data that a push carries to the app. */
export const PushData = type({ type: "'result' | 'concert' | 'other'", targetId: Id, 'revision?': 'number.integer' });
export type PushData = typeof PushData.infer;

export const DeviceInput = type({
  platform: "'ios' | 'android'",
  token: type(/^[\w:-]+$/).atMostLength(MAX_PUSH_TOKEN_LENGTH),
  locale: Locale,
});
export type DeviceInput = typeof DeviceInput.infer;

export const NotificationSettingsInput = type({ 'notifyGroups?': 'boolean', 'notifyOther?': 'boolean' });
export type NotificationSettingsInput = typeof NotificationSettingsInput.infer;

export const notificationsContract = {
  registerDevice: oc.route({ method: 'PUT', path: '/me/device' }).input(DeviceInput).output(NoContent),
  updateSettings: oc
    .route({ method: 'PATCH', path: '/me/notification-settings' })
    .input(NotificationSettingsInput)
    .output(NoContent),
};
