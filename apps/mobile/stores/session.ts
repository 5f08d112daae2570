import { profileSchema, type Profile, type Session } from '@dpr/domain/wire/account';
import { create } from 'zustand';
import { clearCache, readStored, removeStored, writeStored } from '@/lib/storage';
import { readToken, removeToken, writeToken } from '@/lib/token';

interface SessionState {
  status: 'loading' | 'signed_out' | 'signed_in';
  token: string | null;
  profile: Profile | null;
  /** The server ended the last session, which Sign in explains. */
  expired: boolean;
}

const PROFILE_KEY = 'profile';
const NOBODY = { token: null, profile: null, expired: false };

export const useSession = create<SessionState>(() => ({ status: 'loading', ...NOBODY }));

export const accountId = (): string | null => useSession.getState().profile?.id ?? null;

/** Needs no network, so the app opens where it was even with no signal. */
export async function restoreSession(): Promise<void> {
  const [token, profile] = await Promise.all([
    readToken(),
    readStored(PROFILE_KEY, profileSchema),
  ]).catch(() => [null, null] as const);
  if (useSession.getState().status !== 'loading') return;
  useSession.setState(
    token && profile ? { status: 'signed_in', token, profile } : { status: 'signed_out' },
  );
}

export async function beginSession({ token, profile }: Session): Promise<void> {
  // The token goes last: a kill in between must not pair it with another account's profile.
  await removeToken();
  await writeStored(PROFILE_KEY, profile);
  await writeToken(token);
  useSession.setState({ status: 'signed_in', token, profile, expired: false });
}

export async function keepProfile(profile: Profile): Promise<void> {
  if (profile.id !== accountId()) return;
  useSession.setState({ profile });
  await writeStored(PROFILE_KEY, profile);
}

/** Queued commands are not cache: they wait for their account's next sign-in. */
export async function endSession({ expired } = { expired: false }): Promise<void> {
  const account = accountId();
  useSession.setState({ status: 'signed_out', ...NOBODY, expired });
  await Promise.all([removeToken(), removeStored(PROFILE_KEY), account && clearCache(account)]);
}

/** Runs `start` for each session, and what it returns when that session ends. */
export function duringSession(start: (session: Session) => () => void): () => void {
  let stop: (() => void) | undefined;
  const follow = ({ token, profile }: SessionState): void => {
    stop?.();
    stop = token && profile ? start({ token, profile }) : undefined;
  };
  follow(useSession.getState());
  const unsubscribe = useSession.subscribe((state, before) => {
    if (state.token !== before.token) follow(state);
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}
