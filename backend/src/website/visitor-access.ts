import { fastifyCookie } from '@fastify/cookie';
import { hasErrorCode } from '@kinbough/core/protocol/api-error';
import { getSitePath } from '@kinbough/core/protocol/website';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { verifyPassword } from '../auth/secrets';
import type { ServerContext } from '../context';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit';
import type { LiveSite } from './live-site';

const COOKIE_NAME = 'siteAccess';
const ACCESS_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const WINDOW_MS = 15 * 60 * 1000;
const VISITOR_LIMIT: RateLimit = {
  name: 'sitePasswordByVisitor',
  maxCount: 10,
  windowMs: WINDOW_MS,
};
const SITE_LIMIT: RateLimit = { name: 'sitePasswordBySite', maxCount: 100, windowMs: WINDOW_MS };

/** The cookie holds its expiry time, signed with the salted password hash. A new password invalidates it. */
export function hasAccess(
  context: ServerContext,
  { passwordHash }: LiveSite,
  request: FastifyRequest,
): boolean {
  if (!passwordHash) return true;
  const { valid, value } = fastifyCookie.unsign(request.cookies[COOKIE_NAME] ?? '', passwordHash);
  return valid && Number(value) > context.getTime();
}

export function grantAccess(
  context: ServerContext,
  slug: string,
  passwordHash: string,
  reply: FastifyReply,
): void {
  const expiresAt = context.getTime() + ACCESS_LIFETIME_MS;
  reply.setCookie(COOKIE_NAME, fastifyCookie.sign(String(expiresAt), passwordHash), {
    path: getSitePath(slug),
    maxAge: ACCESS_LIFETIME_MS / 1000,
    httpOnly: true,
    sameSite: 'lax',
    secure: context.publicUrl.startsWith('https:'),
  });
}

/** Only wrong passwords count against the rate limits. */
export async function checkPassword(
  context: ServerContext,
  site: LiveSite,
  password: string,
  ipAddress: string,
): Promise<'accepted' | 'wrongPassword' | 'rateLimited'> {
  const limits = [
    [VISITOR_LIMIT, `${site.id}:${ipAddress}`],
    [SITE_LIMIT, String(site.id)],
  ] as const;
  try {
    for (const [limit, subject] of limits) await consumeRateLimit(context, limit, subject);
  } catch (error) {
    if (hasErrorCode(error, 'rateLimited')) return 'rateLimited';
    throw error;
  }
  if (!(await verifyPassword(password, site.passwordHash))) return 'wrongPassword';
  for (const [limit, subject] of limits) await refundRateLimit(context, limit, subject);
  return 'accepted';
}
