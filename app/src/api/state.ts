import type { Session } from '@wind-band/contract/auth';
import { atom, type createStore } from 'jotai';

export type Store = ReturnType<typeof createStore>;

/** The signed-in user or guest. Setting it also updates the keychain and clears personal queries; see connectSession. */
export const sessionAtom = atom<Session | null>(null);

export const isConnectedAtom = atom(true);
export const isServerReachableAtom = atom(true);
export const isOfflineAtom = atom((get) => !get(isConnectedAtom) || !get(isServerReachableAtom));

/** When this phone last changed public data, in epoch milliseconds. */
export const lastChangeTimeAtom = atom(0);
