export type ImageGenerator = object;
