import { cors } from 'hono/cors';
import type { Dependencies } from './dependencies.ts';
import { API_MARKER_HEADER } from './domain/sync.ts';
import { limitBodySize } from './http/bodyLimit.ts';
import { handleError } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { createRouter, type Router } from './http/router.ts';
import { apiRoutes } from './routes.ts';

// Credentials are bearer tokens, never cookies, so any origin is safe.
const handleCors = cors({ exposeHeaders: [API_MARKER_HEADER], maxAge: 600 });

export function createApp(dependencies: Dependencies): Router {
  const app = createRouter();
  app.use((c, next) => {
    c.set('dependencies', dependencies);
    c.header(API_MARKER_HEADER, '1');
    return next();
  });
  // Only a browser sends Origin, so a phone's requests skip this work.
  app.use((c, next) => (c.req.header('Origin') ? handleCors(c, next) : next()));
  app.use(limitBodySize);
  app.route('/', apiRoutes);
  app.notFound((c) =>
    handleError(new ApiError('not_found', `No route for ${c.req.method} ${c.req.path}`), c),
  );
  app.onError(handleError);
  return app;
}
