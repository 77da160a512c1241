import { once } from 'es-toolkit';

import type { Router } from '../http/router';

/** Serves the document for every route of `app`, including those mounted later. */
export function serveOpenApiDocument(app: Router): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  const getDocument = once(() =>
    app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Hoopfed API', version: '1.0.0' },
      security: [{ session: [] }],
    }),
  );
  app.get('/openapi.json', () => Response.json(getDocument()));
}
