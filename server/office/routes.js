import { DOCUMENTS } from '#rules/attachments.js';
import { sendFile } from '../files/send.js';
import { acceptUploads } from '../files/uploads.js';
import { bearerToken } from '../http/api.js';
import { invalidInput } from '../refusal.js';
import { ACTIONS, perform } from './actions.js';
import { authenticateOffice } from './actions/tokens.js';
import { publishRoute } from './publish.js';

const ONE_FILE = {
  ...DOCUMENTS,
  field: 'file',
  max: 1,
  tooMany: { en: 'Attach one file', hr: 'Priložite jednu datoteku' },
};

/** Where an action's input goes, but for what its path holds. */
function inputSchema(method, { schema, args, upload }) {
  const fields = schema.omit([...args, 'file']);
  if (upload) return { form: fields, files: ['file'] };
  if (Object.keys(fields.fields).length === 0) return {};
  return method === 'GET' ? { querystring: fields } : { body: fields };
}

async function addRoute(api, ctx, action) {
  const [method, url] = action.route.split(' ');
  if (action.upload) await acceptUploads(api, ONE_FILE);
  api.route({
    method,
    url,
    schema: { summary: action.summary, ...inputSchema(method, action) },
    async handler({ actor, query, body, params, uploads }, reply) {
      const given = { ...(method === 'GET' ? query : body), ...params, file: uploads?.[0] };
      const result = await perform(ctx, actor, action, given);
      return action.download ? sendFile(reply, result) : result;
    },
  });
}

const UNKNOWN = { en: 'This call takes no such field', hr: 'Ovaj poziv ne prima to polje' };

/** Ignored, a misspelled `dryRun` would publish, and a misspelled filter would list everything. */
async function refuseUnknownFields({ query, body, routeOptions: { schema } }) {
  const unknownIn = (given, known) =>
    Object.keys(typeof given === 'object' ? (given ?? {}) : {}).find(
      (name) => !Object.hasOwn(known?.fields ?? {}, name),
    );
  const name = unknownIn(query, schema.querystring) ?? unknownIn(body, schema.body ?? schema.form);
  if (name !== undefined) throw invalidInput({ [name]: UNKNOWN });
}

async function officeApi(api, ctx) {
  // `public` turns off the customer's session, for which the hook below stands in.
  api.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true, office: true };
  });
  api.decorateRequest('actor', null);
  api.addHook('onRequest', async (request) => {
    request.actor = await authenticateOffice(ctx, bearerToken(request));
  });
  api.addHook('preValidation', refuseUnknownFields);

  // Each has a scope of its own, since only some read multipart forms.
  api.register((scope) => publishRoute(scope, ctx));
  for (const action of ACTIONS.filter(({ route }) => route)) {
    api.register((scope) => addRoute(scope, ctx, action));
  }
}

export async function routes(api, ctx) {
  await api.register((scope) => officeApi(scope, ctx), { prefix: '/office' });
}
