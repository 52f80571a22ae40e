export const PIECES_ERRORS = {} as const;

export const piecesContract = {};
