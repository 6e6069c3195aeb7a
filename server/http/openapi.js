import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const text = { type: 'string' };

const REFUSAL = {
  description: 'A refusal, in the language of Accept-Language (hr or en)',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: text,
    message: text,
    fields: { type: 'object', additionalProperties: text },
    retryAfterSeconds: { type: 'integer' },
  },
};

const document = {
  openapi: '3.1.0',
  info: { title: 'Utility Account', version },
  components: {
    securitySchemes: {
      customer: { type: 'http', scheme: 'bearer', description: 'From signing in' },
      office: { type: 'http', scheme: 'bearer', description: 'From the back office command' },
    },
  },
};

// The library would give a field that takes anything an empty list of types, which takes nothing.
const converters = { mixed: () => ({}) };

function toJsonSchema(yupSchema) {
  // yup gives every object a default, made of its fields' own.
  const { default: fieldDefaults, ...schema } = convertSchema(yupSchema, { converters });
  return schema;
}

function describeMultipart(form, files) {
  const schema = form ? toJsonSchema(form) : { type: 'object' };
  const parts = files.map((name) => [name, { type: 'string', format: 'binary' }]);
  return { ...schema, properties: { ...schema.properties, ...Object.fromEntries(parts) } };
}

function securityOf(url, config) {
  if (url.startsWith('/api/office/')) return [{ office: [] }];
  return config?.public ? [] : [{ customer: [] }];
}

/** A multipart route names its file parts in `schema.files`, and its fields in `form` or `body`. */
function transform({ schema: { body, querystring, form, files, ...rest } = {}, url, route }) {
  const schema = {
    tags: [url.split('/')[2]],
    security: securityOf(url, route.config),
    response: { '2xx': { description: 'Done', type: 'null' }, default: REFUSAL },
    ...rest,
    ...(querystring && { querystring: toJsonSchema(querystring) }),
    ...(body && { body: toJsonSchema(body) }),
    ...(files && {
      consumes: ['multipart/form-data'],
      body: describeMultipart(form ?? body, files),
    }),
  };
  return { schema, url };
}

/** Describes the routes that are added after it, from the yup schemas that they validate with. */
export async function describeRoutes(api) {
  await api.register(swagger, { openapi: document, transform });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
