export const FLYER_GENERATOR_ERRORS = {} as const;

export const flyerGeneratorContract = {};
