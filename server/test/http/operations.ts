import { readFileSync } from 'node:fs';

interface Schema {
  $ref?: string;
  allOf?: Schema[];
  properties?: Record<string, Schema>;
}

interface OperationObject {
  security?: Record<string, string[]>[];
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
  responses: Record<string, unknown>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listPropertyNames({ $ref, allOf = [], properties = {} }: Schema): string[] {
  if ($ref) {
    return listPropertyNames(document.components.schemas[$ref.split('/').at(-1)!]!);
  }
  return [...Object.keys(properties), ...allOf.flatMap(listPropertyNames)];
}

function describeOperation(method: string, path: string, operation: OperationObject) {
  const { security = [], parameters = [], requestBody, responses } = operation;
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const bodyFields = listPropertyNames(content?.schema ?? {}).map((name) => ({ name, in: 'body' }));
  return {
    name: `${method} ${path}`,
    method,
    path,
    mediaType,
    fields: [...parameters, ...bodyFields].filter((field) => field.in !== 'header'),
    securitySchemes: security.flatMap(Object.keys),
    isSocket: '101' in responses,
  };
}

export type Operation = ReturnType<typeof describeOperation>;

export const documentedOperations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) =>
    describeOperation(method.toUpperCase(), path, operation),
  ),
);

/** The sockets have their own access and input tests in test/realtime. */
export const httpOperations = documentedOperations.filter((operation) => !operation.isSocket);

/** Returns `[name, operation]` rows for `it.each`. */
export function listOperationCases(predicate: (operation: Operation) => boolean = () => true) {
  return httpOperations.filter(predicate).map((operation) => [operation.name, operation] as const);
}
