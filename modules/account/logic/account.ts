import * as z from 'zod';
import { callAsUser, currentIdentity, request, setIdentity, useIdentity } from '@/lib/api';
import { isOnline, useConnection } from '@/lib/connection';
import { createSavedStore } from '@/lib/storage/saved-store';
import { showToast } from '@/lib/toast';
import { inTurn, refreshEntitlement, reportOfflineUse } from '@/modules/entitlement';
import {
  accountSchema,
  identitySchema,
  type Credentials,
  type Identity,
  type ProviderToken,
} from '@/schemas/account';
import { useSettings } from '@/state/settings';
import { t } from '../strings';

export const useAccount = createSavedStore({
  key: 'account',
  schema: z.object({ email: accountSchema.shape.email, providers: accountSchema.shape.providers }),
  initial: { email: null, providers: [] },
});

function remember(userId: string | null, email: string | null): void {
  useAccount.setState({ email });
  if (useSettings.getState().userId !== userId) useSettings.setState({ userId });
}

/** Follows the backend when an account was deleted elsewhere, or a token outlived a reinstall. */
const refreshAccount = (): Promise<void> =>
  inTurn(async () => {
    const { userId, email, providers } = await callAsUser('/auth/me', { reply: accountSchema });
    if (!email && useSettings.getState().userId) showToast(t('sessionEnded'));
    useAccount.setState({ providers });
    remember(email && userId, email);
  }).catch(() => undefined);

export async function startAccount(): Promise<void> {
  await Promise.all([useAccount.loaded, useSettings.loaded]);
  useIdentity.subscribe((now, before) => now.renewals > before.renewals && void refreshAccount());
  useConnection.subscribe(() => isOnline() && void refreshAccount());
  await refreshAccount();
}

/** The backend carries the day's count over, so offline use is reported to it first. */
async function changeIdentity(change: () => Promise<Identity>, email: string | null) {
  await inTurn(async () => {
    await reportOfflineUse();
    const { userId } = await setIdentity(await change());
    remember(email === null ? null : userId, email);
  });
  await refreshEntitlement();
}

export type Entry = 'signin' | 'signup';

/** Throws an `ApiError`, and then the user is who they were. */
export async function enter(entry: Entry, proof: Credentials | ProviderToken): Promise<void> {
  // Not `callAsUser`: a wrong password is a 401 too, and must not cost the user their identity.
  const call = { body: proof, reply: identitySchema };
  const prove = async () => request(`/auth/${entry}`, call, (await currentIdentity()).sessionToken);
  await changeIdentity(prove, 'email' in proof ? proof.email : '');
  if ('provider' in proof) await refreshAccount();
}

export const signOut = (): Promise<void> =>
  changeIdentity(
    () => callAsUser('/auth/signout', { method: 'POST', reply: identitySchema }),
    null,
  );

/** With a token that has ended, this fails rather than delete a new identity and claim success. */
export async function deleteAccount(): Promise<void> {
  const call = { method: 'DELETE', reply: identitySchema } as const;
  const remove = async () => request('/account', call, (await currentIdentity()).sessionToken);
  await changeIdentity(remove, null).finally(() => void refreshAccount());
}
