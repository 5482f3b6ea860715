import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createPdfRenderer, type PdfRenderer } from './pdf-renderer';
import { PRINT_ENDPOINT } from './print-endpoint';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function isSameOriginOnLoopback({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

/** Serves `PRINT_ENDPOINT` and passes every other request to `next`. */
export function createPrintMiddleware() {
  let renderPdf: PdfRenderer | undefined;

  return async (request: IncomingMessage, response: ServerResponse, next: () => void) => {
    // The first request of any kind launches Chromium, so it is ready before the first job.
    renderPdf ??= createPdfRenderer();

    const [pathname, query] = (request.url ?? '').split('?');
    if (request.method !== 'POST' || pathname !== PRINT_ENDPOINT) return next();

    const sendError = (statusCode: number, message: string) =>
      void response.writeHead(statusCode, { 'Content-Type': 'text/plain' }).end(message);
    if (!isSameOriginOnLoopback(request)) {
      return sendError(403, `${PRINT_ENDPOINT} accepts only same-origin requests on loopback`);
    }
    const parameters = new URLSearchParams(query);
    const width = Number(parameters.get('width'));
    const height = Number(parameters.get('height'));
    if (!(width > 0 && height > 0)) return sendError(400, 'width and height must be positive');

    try {
      const pdf = await renderPdf({ html: await readText(request), pageSizePt: { width, height } });
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      console.error(String(error));
      sendError(500, String(error));
    }
  };
}
