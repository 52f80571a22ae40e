import type { DeviceInput, PUSH_CHANNEL_IDS, PushData } from '@wind-band/contract/notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The name of each Android notification channel, in the user's language. */
export type ChannelNames = Record<(typeof PUSH_CHANNEL_IDS)[PushData['type']], string>;

export interface Push {
  createChannels(channelNames: ChannelNames): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getDeviceToken(): Promise<Pick<DeviceInput, 'platform' | 'token'>>;
  /** Returns the data of the notification whose tap started the app. */
  getInitialTap(): PushData | null;
  /** Returns a function that unsubscribes. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  /** Reports notifications that arrive while the app is in the foreground. Returns a function that unsubscribes. */
  subscribeToArrivals(listener: () => void): () => void;
}
