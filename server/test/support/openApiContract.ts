import Ajv2020 from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import openApiDocument from '../../openapi.json' with { type: 'json' };

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(openApiDocument, 'openapi');

function findPathTemplate(pathname) {
  return Object.keys(openApiDocument.paths).find((template) =>
    new RegExp(`^${template.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Throws if a documented operation answers with a status, code or body that openapi.json lacks. */
export function assertMatchesOpenApi(method, url, { status, body }) {
  const template = findPathTemplate(url.split('?')[0]);
  const operation = openApiDocument.paths[template]?.[method];
  if (!operation) return;

  const label = `${method.toUpperCase()} ${template} ${status}`;
  const documentedResponse = operation.responses[status];
  if (!documentedResponse) throw new Error(`${label} is not documented`);
  if (!documentedResponse.content) return;
  if (status >= 400 && !documentedResponse.description.split(', ').includes(body.code)) {
    throw new Error(`${label} does not document the code ${body.code}`);
  }

  const pointer = ['paths', template, method, 'responses', status, 'content', 'application/json']
    .map((segment) => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
  const validateBody = ajv.getSchema(`openapi#/${pointer}/schema`);
  if (!validateBody(body)) throw new Error(`${label}: ${ajv.errorsText(validateBody.errors)}`);
}
