import { OpenAPIGenerator, type ConditionalSchemaConverter, type OpenAPI } from '@orpc/openapi';
import { apiContract } from '@wind-band/contract/api';
import { API_PREFIX } from '@wind-band/contract/route';
import { annotatingFallback, type type } from '@wind-band/contract/schema';

const arktypeConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema?.['~standard'].vendor === 'arktype',
  convert(schema, { strategy }) {
    const { jsonSchema } = (schema as type.Any)['~standard'];
    const options = { target: 'draft-2020-12', libraryOptions: { fallback: annotatingFallback } };
    return [true, jsonSchema[strategy](options)];
  },
};

export function generateOpenApiDocument(): Promise<OpenAPI.Document> {
  return new OpenAPIGenerator({ schemaConverters: [arktypeConverter] }).generate(apiContract, {
    info: { title: 'Wind Band Competition API', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    security: [{}, { sessionToken: [] }],
  });
}
