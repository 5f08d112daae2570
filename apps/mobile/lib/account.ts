import {
  profileSchema,
  sessionSchema,
  type Login,
  type ProfileEdit,
  type Signup,
} from '@dpr/domain/wire/account';
import { beginSession, endSession, keepProfile } from '@/stores/session';
import { emptySchema, get, post, request } from './api';

const LOGOUT_PATIENCE_MS = 4000;

export const signIn = async (login: Login): Promise<void> =>
  beginSession(await post('/auth/login', sessionSchema, login));

export const signUp = async (signup: Signup): Promise<void> =>
  beginSession(await post('/auth/signup', sessionSchema, signup));

/** Works with no signal too: the phone then forgets a token that it could not revoke. */
export async function signOut(): Promise<void> {
  await request(emptySchema, {
    method: 'POST',
    url: '/auth/logout',
    data: {},
    timeout: LOGOUT_PATIENCE_MS,
  }).catch(() => undefined);
  await endSession();
}

export const refreshProfile = async (): Promise<void> =>
  keepProfile(await get('/me', profileSchema));

export const editProfile = async (data: ProfileEdit): Promise<void> =>
  keepProfile(await request(profileSchema, { method: 'PATCH', url: '/me', data }));

export async function deleteAccount(): Promise<void> {
  await request(emptySchema, { method: 'DELETE', url: '/me' });
  await endSession();
}
