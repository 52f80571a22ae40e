// The only module that imports arktype, because the configuration must load before the first schema is created.
import './schema-config';

export { annotatingFallback, type } from 'arktype';
export type { ArkError, ArkErrors } from 'arktype';
