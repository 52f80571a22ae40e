import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Each action waits for its target to appear. Of several matches it takes the last, which is the one on top.

export async function openTab(tabName: 'results' | 'groups' | 'concerts' | 'favorites' | 'myPage'): Promise<void> {
  fireEvent.press(await screen.findByTestId(`tab-${tabName}`));
}

async function pressRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

/** Presses a button or list row by its label or by any text in it. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressRole('button', name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressRole('radio', name);
}

export function selectSegment(name: string | RegExp): Promise<void> {
  return pressRole('tab', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function setSwitch(label: string | RegExp, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Sends the app to the background and brings it back, as a visit to Settings does. */
export function returnToForeground(): void {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active']) act(() => listeners.forEach((listener) => listener(state)));
}
