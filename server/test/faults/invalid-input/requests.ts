import type { InjectOptions } from 'fastify';
import type { Route } from './contract.ts';
import { listMutations, type Mutation } from './mutations.ts';
import { buildValidValue, type ValueSources } from './valid-values.ts';

const BODY_KEY = 'requestBody';

/** The parameters by name, and the body under `requestBody`. */
export type RequestValues = Record<string, unknown>;

/** The example of `{id}` is named after the preceding path segment. */
function listInputs({ path, parameters, bodySchema }: Route) {
  const resourceName = /([^/]+)\/\{id\}/.exec(path)?.[1] ?? '';
  const bodyInputs = bodySchema ? [{ name: BODY_KEY, required: true, schema: bodySchema }] : [];
  return [...parameters, ...bodyInputs].map(input => ({
    ...input,
    exampleName: input.name === 'id' ? resourceName : input.name,
  }));
}

export function buildValidRequest(route: Route, sources: ValueSources): RequestValues {
  return Object.fromEntries(
    listInputs(route)
      .filter(({ name, required }) => required || name in sources.routeExamples)
      .map(({ name, schema, exampleName }) => [
        name,
        buildValidValue(schema, exampleName, sources),
      ]),
  );
}

export function listMutatedRequests(
  route: Route,
  sources: ValueSources,
): Mutation<RequestValues>[] {
  const validRequest = buildValidRequest(route, sources);
  return listInputs(route).flatMap(({ name, schema, exampleName }) =>
    listMutations(schema, exampleName, sources).map(mutation => ({
      ...mutation,
      fieldPath: name + mutation.fieldPath,
      value: { ...validRequest, [name]: mutation.value },
    })),
  );
}

function formatParameter(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function encodeMultipartBody(body: unknown) {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : formatParameter(value));
  }
  return form;
}

export function encodeRequest(
  route: Route,
  values: RequestValues,
  sessionToken: string,
): InjectOptions {
  const getParameters = (location: string) =>
    Object.fromEntries(
      route.parameters
        .filter(parameter => parameter.in === location && values[parameter.name] !== undefined)
        .map(({ name }) => [name, formatParameter(values[name])]),
    );
  const body = values[BODY_KEY];
  const hasJsonBody = !route.isMultipart && body !== undefined;

  return {
    method: route.method as InjectOptions['method'],
    url: route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(formatParameter(values[name])),
    ),
    query: getParameters('query'),
    headers: {
      ...getParameters('header'),
      ...(hasJsonBody && { 'content-type': 'application/json' }),
      authorization: `Bearer ${sessionToken}`,
    },
    body: route.isMultipart ? encodeMultipartBody(body) : JSON.stringify(body),
  };
}
