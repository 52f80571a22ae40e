import type { Session } from '@wind-band/contract/auth';
import { atom, type createStore } from 'jotai';

export type Store = ReturnType<typeof createStore>;

/** The signed-in user or guest. Setting it also updates the keychain and clears personal queries; see connectSession. */
export const sessionAtom = atom<Session | null>(null);

/** Incrementing it returns every tab to its first screen. A revoked token does not, so that a form keeps its input. */
export const signOutCountAtom = atom(0);

export const isConnectedAtom = atom(true);
export const isServerReachableAtom = atom(true);
export const isOfflineAtom = atom((get) => !get(isConnectedAtom) || !get(isServerReachableAtom));

/** When this phone last changed public data, in epoch milliseconds. */
export const lastChangeTimeAtom = atom(0);
