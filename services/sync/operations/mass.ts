export const massOperations = {};
