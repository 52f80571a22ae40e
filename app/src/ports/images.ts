export type Images = object;
