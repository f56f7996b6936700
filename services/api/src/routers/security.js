import fastifyCors from '@fastify/cors';
import helmet from 'helmet';
import { isLoopback } from '../settings.js';

/** Helmet's headers never vary, so it is asked for them once and not on every request. */
function securityHeaders() {
  const headers = {};
  const recorder = { setHeader: (name, value) => (headers[name] = value), removeHeader() {} };
  helmet({
    // Data may load nothing. The web app's page sets a policy of its own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Browsers log errors for these two when the demo is opened over plain HTTP from a phone.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  })({}, recorder, () => {});
  return headers;
}

/** Expo's dev server serves the page from another port of the same machine. */
function isDevServerPage({ headers: { origin }, hostname }) {
  if (!origin || !URL.canParse(origin)) return false;
  const page = new URL(origin).hostname;
  return isLoopback(page) || page === hostname;
}

export async function secureReplies(app, settings) {
  const headers = securityHeaders();
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    done();
  });

  if (!settings.localOnly && !settings.demo) return;
  await app.register(fastifyCors, {
    delegator: (request, done) =>
      done(null, {
        origin: isDevServerPage(request),
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['retry-after', 'etag'],
        maxAge: 600,
      }),
  });
}

export const bearerToken = (headers) => /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];

/** Every route of `app` needs sign-in unless it says that it is public. */
export function requireSignIn(app) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    request.user = await app.services.auth.authenticate(bearerToken(request.headers));
  });
}
