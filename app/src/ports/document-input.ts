export type DocumentInput = object;
