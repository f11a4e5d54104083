import { createHmac } from 'node:crypto';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Database } from '@/backend/store';
import { rateLimits } from '@/backend/store/product-tables';

/** The client's network. Only the last `trustedProxies` forwarded addresses are not its own word. */
function networkOf(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''].slice(-trustedProxies - 1);
  // Some proxies add the port.
  const text = (hops[0] ?? '').trim().replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  // One IPv6 customer has a whole /64.
  return ipaddr.process(text).toByteArray().slice(0, 8).join('.');
}

export function createRateLimits(db: Database, config: Config, secret: string) {
  function hourly(keyPrefix: string, points: number, refusal: string) {
    const limiter = new RateLimiterDrizzle({
      storeClient: db,
      schema: rateLimits,
      keyPrefix,
      points,
      duration: 3_600,
      clearExpiredByTimeout: false,
    });
    const keyOf = (subject: string) =>
      createHmac('sha256', secret).update(subject).digest('base64url');
    return {
      take: (subject: string, amount = 1) =>
        limiter.consume(keyOf(subject), amount).catch((reason: unknown) => {
          if (!(reason instanceof RateLimiterRes)) throw reason;
          const retryAfterSeconds = reason.msBeforeNext / 1000;
          const wait = `Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
          throw new Failure('rate_limited', `${refusal} ${wait}`, { retryAfterSeconds });
        }),
      giveBack: (subject: string) => limiter.reward(keyOf(subject)),
    };
  }

  const installs = hourly('install', config.INSTALLS_PER_HOUR, 'Too many new installs from here.');
  const signIns = hourly('sign-in', config.SIGN_INS_PER_HOUR, 'Too many sign-ins from here.');
  const guesses = hourly('password', config.WRONG_PASSWORDS_PER_HOUR, 'Too many wrong passwords.');
  const packs = hourly('pack', config.PACK_MB_PER_HOUR, 'Too many pack downloads from here.');

  return {
    install: (c: Context) => installs.take(networkOf(c, config.TRUSTED_PROXIES)),
    signIn: (c: Context) => signIns.take(networkOf(c, config.TRUSTED_PROXIES)),
    packBytes: (c: Context, bytes: number) =>
      packs.take(networkOf(c, config.TRUSTED_PROXIES), Math.ceil(bytes / 2 ** 20)),
    /** Taken before the check, so that guesses sent together cannot pass the limit. */
    async password<Result>(email: string, check: () => Promise<Result>): Promise<Result> {
      await guesses.take(email);
      const result = await check();
      await guesses.giveBack(email);
      return result;
    },
  };
}
