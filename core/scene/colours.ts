export const PAPER_WHITE = '#FFFFFF';
export const INK_BLACK = '#000000';
export const INK_GREY = '#555555';
