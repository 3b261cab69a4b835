export const correctionOperations = {};
