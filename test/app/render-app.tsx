import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@wind-band/app/src/app';
import { createServices } from '@wind-band/app/src/services';
import type { TestServer } from '../server/test-server';
import { waitUntil } from '../server/wait-until';
import { createDevice, type DeviceOptions, type TestDevice } from './device';

let stopRunningApp = () => {};

afterEach(() => stopApp());

/** Ends the app as a killed process would: only what the device stores remains. */
export function stopApp(): void {
  stopRunningApp();
  stopRunningApp = () => {};
}

/** Cold-starts the whole app on `device`, after stopping the app that is running. */
export async function startApp(device: TestDevice): Promise<void> {
  stopApp();
  const services = createServices(device);
  const { unmount } = render(<App services={services} />);
  stopRunningApp = () => {
    unmount();
    services.queryClient.clear();
  };
  await screen.findByTestId('tab-results');
}

/** Starts the app on a new device. */
export async function renderApp(server: TestServer, options?: DeviceOptions): Promise<TestDevice> {
  const device = createDevice(server, options);
  await startApp(device);
  return device;
}

/** Waits until the offline cache, which is written at intervals, holds `text`. */
export function waitForOfflineCache(device: TestDevice, text: string): Promise<void> {
  return waitUntil(() => device.storage.getItem('offline-cache')?.includes(text) ?? false);
}

export function waitForToast(device: TestDevice, title: string): Promise<void> {
  return waitFor(() => expect(device.dialogs.showToast).toHaveBeenCalledWith(title));
}
