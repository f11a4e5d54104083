import { Hono } from 'hono';
import { except } from 'hono/combine';
import { secureHeaders } from 'hono/secure-headers';
import { Failure } from './failure';
import { replyWithError } from './middleware/errors';
import { limitBody } from './middleware/input';
import { accountRoutes } from './routes/account';
import { catalogueRoutes } from './routes/catalogue';
import { packRoutes } from './routes/packs';
import { recognizeRoutes } from './routes/recognize';
import { translateRoutes } from './routes/translate';
import { tutorRoutes } from './routes/tutor';
import { browserApp } from './routes/browser-app';
import type { Services } from './services';

const MAX_JSON_BYTES = 1_000_000;

export function createApp(services: Services) {
  return new Hono()
    .use(secureHeaders({ crossOriginEmbedderPolicy: true, strictTransportSecurity: false }))
    .use(except('/recognize', limitBody(MAX_JSON_BYTES)))
    .get('/health', (c) => c.json({ status: 'ok' }))
    .route('/', translateRoutes(services))
    .route('/', recognizeRoutes(services))
    .route('/', catalogueRoutes(services))
    .route('/', accountRoutes(services))
    .route('/', tutorRoutes(services))
    .route('/', packRoutes(services))
    .route('/', browserApp())
    .notFound(() => {
      throw new Failure('not_found', 'There is nothing at this address.');
    })
    .onError(replyWithError(services.log));
}
