export const waitOperations = {};
