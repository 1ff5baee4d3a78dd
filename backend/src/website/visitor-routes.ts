import { fastifyCookie } from '@fastify/cookie';
import { fastifyFormbody } from '@fastify/formbody';
import { isLanguage, LANGUAGES, type Language } from '@kinbough/core/i18n/languages';
import { createLocale, type Locale } from '@kinbough/core/i18n/locale';
import { getSitePath } from '@kinbough/core/protocol/website';
import { SITE_ASSETS } from '@kinbough/core/site/pages/assets';
import { renderMissingSitePage, renderPasswordPage } from '@kinbough/core/site/pages/layout';
import { renderMissingPage, renderPage } from '@kinbough/core/site/pages/render-page';
import { getPictureId } from '@kinbough/core/site/site-format';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { readLiveSite, type LiveSite } from './live-site';
import { getPictureFormat } from './uploads';
import { checkPassword, grantAccess, hasAccess } from './visitor-access';

const FILE_ROUTE = `${getSitePath(':slug')}*`;

const SITE_HEADERS = {
  // Sites share their origin with the browser app, so they run no script at all.
  'Content-Security-Policy':
    "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  // Revalidation makes unpublishing and a new password take effect at once.
  'Cache-Control': 'private, no-cache',
  'X-Robots-Tag': 'noindex, nofollow',
};

interface SiteRoute {
  Params: { slug: string; '*': string };
  Querystring: { q?: string | string[] };
  Body: { password?: unknown } | null | undefined;
}

type SiteRequest = FastifyRequest<SiteRoute>;

const LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => [language, createLocale(language)]),
) as Record<Language, Locale>;

function sendPage(reply: FastifyReply, status: number, page: string): void {
  reply.status(status).type('text/html; charset=utf-8').send(page);
}

function sendMissingSite({ headers }: SiteRequest, reply: FastifyReply): void {
  const language = headers['accept-language']?.slice(0, 2);
  sendPage(reply, 404, renderMissingSitePage(LOCALES[isLanguage(language) ? language : 'en']));
}

/** Returns false unless `fileName` is a picture of the live version. */
async function sendPicture(
  { reader }: LiveSite,
  fileName: string,
  request: SiteRequest,
  reply: FastifyReply,
): Promise<boolean> {
  const pictureId = getPictureId(fileName);
  if (!pictureId || (await reader.getRecords('picture', [pictureId])).length === 0) return false;
  const entityTag = `"${fileName}"`;
  if (request.headers['if-none-match'] === entityTag) {
    reply.status(304).header('ETag', entityTag).send();
    return true;
  }
  const content = await reader.readPicture(fileName);
  if (content)
    reply.header('ETag', entityTag).type(getPictureFormat(fileName).mimeType).send(content);
  return content !== undefined;
}

async function sendSiteFile(
  site: LiveSite,
  request: SiteRequest,
  reply: FastifyReply,
): Promise<void> {
  const fileName = request.params['*'] || 'index.html';
  if (site.allowsIndexing) reply.removeHeader('X-Robots-Tag');
  if (await sendPicture(site, fileName, request, reply)) return;
  const pageContext = { ...site, t: LOCALES[site.home.language].t };
  const page = await renderPage(pageContext, fileName, String(request.query.q ?? ''));
  sendPage(reply, page ? 200 : 404, page ?? renderMissingPage(pageContext));
}

/** Links are relative, so they resolve only from the site's own directory. */
function redirectToHome({ params }: SiteRequest, reply: FastifyReply): FastifyReply {
  return reply.redirect(getSitePath(encodeURIComponent(params.slug.toLowerCase())));
}

async function serveFile(
  context: ServerContext,
  request: SiteRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { slug, '*': fileName } = request.params;
  if (fileName.includes('/') || slug !== slug.toLowerCase()) return redirectToHome(request, reply);
  const asset = SITE_ASSETS.get(fileName);
  if (asset)
    return reply
      .header('Cache-Control', 'public, max-age=3600')
      .type(asset.mimeType)
      .send(asset.content);
  await readLiveSite(context.database, slug, async (site) => {
    if (!site) sendMissingSite(request, reply);
    else if (hasAccess(context, site, request)) await sendSiteFile(site, request, reply);
    else sendPage(reply, 403, renderPasswordPage(LOCALES[site.home.language]));
  });
  return reply;
}

async function submitPassword(
  context: ServerContext,
  request: SiteRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const site = await readLiveSite(
    context.database,
    request.params.slug,
    async (liveSite) => liveSite,
  );
  if (site?.passwordHash) {
    const password = request.body?.password;
    const outcome = await checkPassword(
      context,
      site,
      typeof password === 'string' ? password : '',
      request.ip,
    );
    if (outcome !== 'accepted') {
      sendPage(
        reply,
        outcome === 'rateLimited' ? 429 : 403,
        renderPasswordPage(LOCALES[site.home.language], outcome),
      );
      return reply;
    }
    grantAccess(context, site.slug, site.passwordHash, reply);
  }
  return reply.redirect(request.url, 303);
}

/** Serves published sites. Cookies and form bodies are parsed on these routes only, never on the API's. */
export async function registerVisitorRoutes(router: Router, context: ServerContext): Promise<void> {
  await router.server.register(async (server) => {
    await server.register(fastifyCookie);
    await server.register(fastifyFormbody, { bodyLimit: 4096 });
    server.addHook('onRequest', async (_request, reply) => void reply.headers(SITE_HEADERS));
    server.get<SiteRoute>(getSitePath(':slug').slice(0, -1), redirectToHome);
    server.get<SiteRoute>(FILE_ROUTE, (request, reply) => serveFile(context, request, reply));
    server.post<SiteRoute>(FILE_ROUTE, (request, reply) => submitPassword(context, request, reply));
  });
}
