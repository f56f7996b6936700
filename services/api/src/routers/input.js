import { Refusal, validate } from '@ilson/domain';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING = 8;

const nestsWithin = (value, depth) =>
  value === null ||
  typeof value !== 'object' ||
  (depth > 0 && Object.values(value).every((inner) => nestsWithin(inner, depth - 1)));

/** The clean form of a body, query or socket payload. Refuses with its first problem. */
export function checkInput(schema, input) {
  if (!nestsWithin(input, MAX_NESTING)) throw new Refusal('invalid');
  const { data, problems } = validate(schema, input ?? {});
  if (data) return data;
  const [[field, code]] = Object.entries(problems);
  throw new Refusal(code, field ? { field } : {});
}

const validatorFor =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: checkInput(schema, input) };
    } catch (error) {
      // A malformed id names nothing.
      return { error: httpPart === 'params' ? new Refusal('not_found') : error };
    }
  };

/** Reads bodies as JSON and checks input with zod. An empty body is no body, whatever its type. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const parse = (request, body, done) => (body ? parseJson(request, body, done) : done(null));
  const refuse = (request, body, done) => done(body ? new Refusal('invalid') : null);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, parse);
  app.addContentTypeParser('*', { parseAs: 'string' }, refuse);
  app.setValidatorCompiler(validatorFor);
}
