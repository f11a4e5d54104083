import { ApiError } from './api-error';
import { currentIdentity, renewIdentity } from './identity';
import { request, type Call } from './request';

export { ApiError } from './api-error';
export { backendUrl } from './backend-url';
export { currentIdentity, setIdentity, useIdentity } from './identity';
export { request, type Call } from './request';

/** A call as this user. If the backend no longer knows the token, it goes again as a new one. */
export async function callAsUser<Reply, Part = never>(
  path: string,
  call: Call<Reply, Part>,
): Promise<Reply> {
  const identity = await currentIdentity();
  try {
    return await request(path, call, identity.sessionToken);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
    return request(path, call, (await renewIdentity(identity)).sessionToken);
  }
}
