import type { PushData } from '@wind-band/contract/notifications';

export interface PushDevice {
  id: string;
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage extends PushData {
  title: string;
  body: string;
  /** At most 64 bytes. On the phone, a message replaces an earlier one with the same collapseId. */
  collapseId: string;
  devices: PushDevice[];
}

export interface PushFailure {
  device: PushDevice;
  /** `invalid_token`: delete the device. `transient`: send again later. `permanent`: a retry would fail again. */
  kind: 'invalid_token' | 'transient' | 'permanent';
  /** The push service's error code. Never contains the token. */
  reason: string;
  /** The delay that the push service asked for, if any. */
  retryAfterMs?: number;
}

export interface PushSender {
  /** Hands the message to the push service of each device. Returns one entry per device that was not accepted. */
  send(message: PushMessage): Promise<PushFailure[]>;
}
