export const ROLES = ['signedOut', 'guest', 'user', 'editor'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that may call each route, keyed by method and path. Ownership rules are tested beside their feature. */
export type AccessTable = Record<string, readonly Role[]>;

export const ANYONE: Role[] = ['signedOut', 'guest', 'user', 'editor'];
export const GUEST_OR_USER: Role[] = ['guest', 'user', 'editor'];
export const USER: Role[] = ['user', 'editor'];
export const EDITOR: Role[] = ['editor'];
