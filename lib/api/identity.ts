import { create } from 'zustand';
import { reportFailedSave, seal, unseal } from '@/lib/storage/envelope';
import { secrets } from '@/lib/storage/secrets';
import { identitySchema, type Identity } from '@/schemas/account';
import { request } from './request';

const KEY = 'identity';
const format = { schema: identitySchema };

/** `renewals` counts the times that the backend no longer knew the token. */
export const useIdentity = create(() => ({ identity: null as Identity | null, renewals: 0 }));

let obtaining: Promise<Identity> | undefined;

export async function setIdentity(identity: Identity): Promise<Identity> {
  useIdentity.setState({ identity });
  await secrets.write(KEY, seal(format, identity)).catch(reportFailedSave);
  return identity;
}

const obtainOnce = (obtain: () => Promise<Identity>) =>
  (obtaining ??= obtain().finally(() => (obtaining = undefined)));

const takeAnonymous = async () =>
  setIdentity(await request('/auth/anonymous', { method: 'POST', reply: identitySchema }));

/** The stored identity, or a new anonymous one on a new install. */
export async function currentIdentity(): Promise<Identity> {
  return (
    useIdentity.getState().identity ??
    obtainOnce(async () => {
      const identity = unseal(format, (await secrets.read(KEY)) ?? '');
      if (!identity) return takeAnonymous();
      useIdentity.setState({ identity });
      return identity;
    })
  );
}

/** Replaces an identity that the backend refused, unless another call already has. */
export async function renewIdentity(refused: Identity): Promise<Identity> {
  const { identity } = useIdentity.getState();
  if (identity && identity !== refused) return identity;
  return obtainOnce(async () => {
    const renewed = await takeAnonymous();
    useIdentity.setState(({ renewals }) => ({ renewals: renewals + 1 }));
    return renewed;
  });
}
