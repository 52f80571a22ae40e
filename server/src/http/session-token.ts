import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

/** The token has no expiry: it is valid for as long as the auth_session row that it names exists. */
export function signSessionToken(secret: string, session: { id: string; userId: string }): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setJti(session.id)
    .sign(Buffer.from(secret));
}

/** Returns the id of the session that `token` names, or null if the token is malformed or its signature is wrong. */
export async function verifySessionToken(secret: string, token: string): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), { algorithms: [ALGORITHM] });
    return payload.jti ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
