export const fatigueOperations = {};
