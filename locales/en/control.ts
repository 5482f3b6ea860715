export const control = { noCode: 'No code' };
