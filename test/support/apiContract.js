import { readFileSync } from 'node:fs';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import get from 'lodash/get';
import { parse } from 'yaml';

const contract = parse(readFileSync(require.resolve('../../server/openapi.yaml'), 'utf8'));

/** Returns the function that throws when `value` does not match `schema`. */
function createValidator(options) {
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, ...options })).addSchema(contract, 'openapi');
  return (schema, value, valueName) => {
    if (!ajv.validate(schema.$ref ? `openapi${schema.$ref}` : schema, value)) {
      throw new Error(`${valueName} violates openapi.yaml: ${JSON.stringify(ajv.errors)}`);
    }
  };
}

const validateBody = createValidator();
const validateParameter = createValidator({ coerceTypes: true });

const resolveReference = (node) => (node.$ref ? get(contract, node.$ref.split('/').slice(1)) : node);

const getBodySchema = (node) => resolveReference(node).content?.['application/json'].schema;

/** Every operation of the contract, with its Express `route`. */
export const operations = Object.entries(contract.paths).flatMap(([path, { parameters = [], ...methods }]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    route: path.replace(/{(\w+)}/g, ':$1'),
    isPublic: operation.security?.length === 0,
    parameters: [...parameters, ...(operation.parameters ?? [])].map(resolveReference),
  })),
);

export function validateRequest({ operationId, parameters, requestBody }, request) {
  const unknownName = Object.keys(request.query).find((name) => !parameters.some((known) => known.name === name));
  if (unknownName) throw new Error(`${operationId} has no query parameter "${unknownName}"`);
  for (const { in: location, name, required, schema } of parameters) {
    const value = request[location]?.[name];
    if (required || value !== undefined) validateParameter(schema, value, `parameter "${name}" of ${operationId}`);
  }
  if (requestBody) validateBody(getBodySchema(requestBody), request.body, `request body of ${operationId}`);
}

export function validateResponse({ operationId, responses }, { status, body }) {
  const schema = getBodySchema(responses[status] ?? responses.default);
  if (schema) validateBody(schema, body, `response ${status} of ${operationId}`);
}
