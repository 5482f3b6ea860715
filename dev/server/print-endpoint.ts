/** POST the HTML, with the page's `width` and `height` in points as query parameters. */
export const PRINT_ENDPOINT = '/dev/print';
