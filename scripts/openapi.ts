import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';
import * as z from 'zod';
import { packagePath } from '@/backend/paths';
import { errorReplySchema } from '@/schemas/errors';
import { utcOffsetSchema } from '@/schemas/usage';
import { API_CALLS, type ApiCall, type Body } from './api-calls';

export const OPENAPI_FILE = packagePath('docs', 'openapi.json');

function schemaOf(shape: z.ZodType, io: 'input' | 'output') {
  const { $schema: _, ...schema } = z.toJSONSchema(shape, {
    io,
    override({ jsonSchema }) {
      // A format says as much as its long pattern, and zod's own bounds on integers say nothing.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
    },
  });
  return schema;
}

const contentOf = (body: Body, io: 'input' | 'output') =>
  typeof body === 'string'
    ? { [body]: {} }
    : { 'application/json': { schema: schemaOf(body, io) } };

function operationOf(path: string, { summary, token, query, body, reply, status, part }: ApiCall) {
  const inPath = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries((query && schemaOf(query, 'input').properties) ?? {}).map(
    ([name, schema]) => ({ name, in: 'query', schema }),
  );
  const offset = token ? [{ $ref: '#/components/parameters/utcOffset' }] : [];
  const streamed = part && {
    'application/x-ndjson': { schema: schemaOf(z.object({ part }), 'output') },
  };
  return {
    summary,
    security: token ? [{ sessionToken: [] }, ...(token === 'optional' ? [{}] : [])] : [],
    parameters: [...inPath, ...inQuery, ...offset],
    ...(body && { requestBody: { required: true, content: contentOf(body, 'input') } }),
    responses: {
      [status ?? 200]: {
        description: part ? 'The reply. A stream has its parts and then the reply.' : 'The reply.',
        content: { ...contentOf(reply, 'output'), ...streamed },
      },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function describeApi() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [route, call] of Object.entries(API_CALLS)) {
    const [method = '', path = ''] = route.split(' ');
    (paths[path] ??= {})[method.toLowerCase()] = operationOf(path, call);
  }
  const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8')) as {
    version: string;
  };
  const utcOffset = {
    name: 'X-Utc-Offset',
    in: 'header',
    description: 'Minutes east of UTC. If absent, the last one sent, at first 0.',
    schema: schemaOf(utcOffsetSchema, 'output'),
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Translator AI Tutor', version },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      parameters: { utcOffset },
      responses: {
        error: { description: 'An error.', content: contentOf(errorReplySchema, 'output') },
      },
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const text = await format(JSON.stringify(describeApi()), { parser: 'json', printWidth: 100 });
  writeFileSync(OPENAPI_FILE, text);
}
