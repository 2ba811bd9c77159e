import { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { describeError } from '../../logging.ts';
import type { GoogleProvider } from './GoogleProvider.ts';

// The browser half of Google sign-in. Google cannot redirect to an app, so these routes relay the
// app's PKCE request to Google and Google's code to the app. They store nothing: the code is
// useless without the client secret and the app's verifier, which meet in POST /auth/google.

export const GOOGLE_CALLBACK_PATH = '/auth/google/callback';

const appRequestSchema = z.object({ redirect_uri: z.string(), state: z.string().min(1).max(200) });

const startQuerySchema = appRequestSchema.extend({
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

type AppRequest = z.infer<typeof appRequestSchema>;

function parseAppRequest<Parsed extends AppRequest>(
  schema: z.ZodType<Parsed>,
  parameters: unknown,
  provider: GoogleProvider,
): Parsed {
  const { data } = schema.safeParse(parameters);
  if (data && provider.isAppRedirectUri(data.redirect_uri)) return data;
  throw new ApiError('invalid', "redirect_uri, state or the S256 code_challenge is not the app's");
}

function redirectToApp(
  response: Response,
  { redirect_uri: redirectUri, state }: AppRequest,
  result: { code: string } | { error: string },
): void {
  const url = new URL(redirectUri);
  url.search = new URLSearchParams({ ...result, state }).toString();
  response.redirect(url.href);
}

/** A client that signs in through a pop-up window must keep its reference to that window. */
const allowOpener: RequestHandler = (_request, response, next) => {
  response.setHeader('Cross-Origin-Opener-Policy', 'unsafe-none');
  next();
};

export function createGoogleBrowserRouter(dependencies: ServerDependencies): Router {
  const { googleProvider: provider, logger } = dependencies;
  const router = Router();
  if (!provider) return router;

  router.get('/auth/google/start', allowOpener, async (request, response) => {
    const query = parseAppRequest(startQuerySchema, request.query, provider);
    try {
      const authorizationUrl = await provider.createAuthorizationUrl({
        callbackUrl: dependencies.getPublicUrl(request) + GOOGLE_CALLBACK_PATH,
        state: new URLSearchParams(appRequestSchema.parse(query)).toString(),
        // As the nonce, the challenge binds the ID token to the app that holds the verifier.
        nonce: query.code_challenge,
        codeChallenge: query.code_challenge,
      });
      response.redirect(authorizationUrl.href);
    } catch (error) {
      logger.error({ error: describeError(error) }, 'Google discovery failed');
      redirectToApp(response, query, { error: 'temporarily_unavailable' });
    }
  });

  router.get(GOOGLE_CALLBACK_PATH, allowOpener, (request, response) => {
    const { state, code, error } = request.query;
    const parameters = Object.fromEntries(new URLSearchParams(String(state)));
    const appRequest = parseAppRequest(appRequestSchema, parameters, provider);
    const errorCode = error === 'access_denied' ? error : 'server_error';
    redirectToApp(response, appRequest, typeof code === 'string' ? { code } : { error: errorCode });
  });

  return router;
}
