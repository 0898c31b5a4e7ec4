import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { accountRoutes, type Me } from '@contract/core/accounts';
import { refuse } from '@contract/core/refusals';
import type { Refusal } from '@contract/kit/refusal';
import type { BodyOf } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { builtInServerUrl } from '@/api/built-in-server';
import { createApi } from '@/api/create-api';
import { tokenStore } from '@/api/token-store';
import { removeCachedCopies } from '@/services/files/cached-copies';
import { deviceFiles } from '@/services/storage/device-files';
import { createShelf } from '@/services/storage/key-values';
import { openPersonStorage } from '@/services/storage/person-storage';
import { openWorkspace } from '@/services/workspace/open-workspace';
import type { Workspace } from '@/services/workspace/workspace';
import { loadDeviceSettings, useDeviceSettings } from '../device-settings';
import { dismissOverlays } from '../overlays';
import { allParts } from '../parts/registry';
import { useToasts } from '../toast';
import { followDevice } from './follow-device';

/**
 *   starting ──▶ signed-out ──▶ choosing-password
 *       │           ▲   │              │
 *       │           │   ▼              │
 *       └───────▶ signed-in ◀──────────┘
 */
type Session =
  | { phase: 'starting' }
  | { phase: 'signed-out'; reason?: Refusal }
  | { phase: 'choosing-password'; token: string; issuedPassword: string }
  | { phase: 'signed-in'; workspace: Workspace; leave(reason?: Refusal): Promise<void> };

export const useSession = create<Session>(() => ({ phase: 'starting' }));

const idleLimitMs = limits.idleSessionDays * 24 * 60 * 60_000;
const signOutWaitMs = 2_000;

const device = { keyValues: AsyncStorage, files: deviceFiles };
const remembered = createShelf<{ me: Me; fetchedAt: number }>(AsyncStorage, 'session/');
const remember = (me: Me) => remembered.write('current', { me, fetchedAt: Date.now() });

const serverUrl = () => builtInServerUrl ?? useDeviceSettings.getState().serverUrl;
const apiWith = (token: string) =>
  createApi(serverUrl(), { token, onEnded: (reason) => useSession.setState({ phase: 'signed-out', reason }, true) });

/** Signing out, or being signed out, wipes everything. After a mere expiry, unsent work waits for the same person. */
async function forget(token: string, userId: string, reason?: Refusal): Promise<void> {
  const storage = openPersonStorage(device, userId);
  await storage.forgetFetched();
  if (!reason || reason.code === 'session-revoked') await storage.clear('unsent');
  // Another browser tab may have started a new session since.
  if ((await tokenStore.read()) === token) await Promise.all([tokenStore.clear(), remembered.clear()]);
  removeCachedCopies();
}

async function enter(token: string, me: Me): Promise<void> {
  let hasLeft = false;

  async function leave(reason?: Refusal): Promise<void> {
    if (hasLeft) return;
    hasLeft = true;
    stopFollowing();
    workspace.close();
    dismissOverlays();
    useToasts.setState({ toasts: [] });
    try {
      await forget(token, me.user.id, reason);
    } finally {
      useSession.setState({ phase: 'signed-out', reason }, true);
    }
  }

  const workspace = await openWorkspace({
    serverUrl: serverUrl(),
    token,
    me,
    device,
    parts: allParts(),
    onSessionEnded: (reason) => void leave(reason),
    onRestored(fresh) {
      hasLeft = true;
      stopFollowing();
      void remember(fresh).then(() => enter(token, fresh));
    },
  });
  const stopFollowing = followDevice(workspace);
  workspace.me.subscribe((fresh) => void remember(fresh));
  useSession.setState({ phase: 'signed-in', workspace, leave }, true);
}

async function begin(token: string): Promise<void> {
  const me = await apiWith(token).call(accountRoutes.me);
  await Promise.all([tokenStore.write(token), remember(me)]);
  await enter(token, me);
}

/** Opens the last session from the device alone, so that the app starts offline. */
async function resumeSession(): Promise<void> {
  const [token, last] = await Promise.all([tokenStore.read(), remembered.read('current')]);
  if (!token || !last) return useSession.setState({ phase: 'signed-out' }, true);
  if (Date.now() - last.fetchedAt < idleLimitMs) return enter(token, last.me);

  const reason = refuse('session-expired');
  await forget(token, last.me.user.id, reason);
  useSession.setState({ phase: 'signed-out', reason }, true);
}

let started: Promise<void> | undefined;

/** Once for each launch, whether the first screen or the system's background task comes first. */
export const startSession = (): Promise<void> => (started ??= loadDeviceSettings().then(resumeSession));

export async function signIn(credentials: BodyOf<typeof accountRoutes.signIn>): Promise<void> {
  const { token, mustChangePassword } = await createApi(serverUrl()).call(accountRoutes.signIn, { body: credentials });
  useDeviceSettings.setState({ companyCode: credentials.companyCode });
  if (mustChangePassword)
    useSession.setState({ phase: 'choosing-password', token, issuedPassword: credentials.password }, true);
  else await begin(token);
}

export async function choosePassword(newPassword: string): Promise<void> {
  const session = useSession.getState();
  if (session.phase !== 'choosing-password') return;
  await apiWith(session.token).call(accountRoutes.changePassword, {
    body: { currentPassword: session.issuedPassword, newPassword },
  });
  // The issued password is spent, so if the next step fails, the way on is signing in with the new one.
  await begin(session.token).catch(() => useSession.setState({ phase: 'signed-out' }, true));
}

/** Works offline too: the device forgets the token, which then runs out on the server. */
export async function signOut(): Promise<void> {
  const session = useSession.getState();
  if (session.phase !== 'signed-in') return useSession.setState({ phase: 'signed-out' }, true);
  const { api, connection } = session.workspace;
  // Or the server's hanging up would read as being signed out by someone else.
  connection.close();
  await Promise.race([
    api.call(accountRoutes.signOut).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, signOutWaitMs)),
  ]);
  await session.leave();
}
