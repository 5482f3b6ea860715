import { once } from 'node:events';
import { createServer } from 'node:http';

import { PRINT_ENDPOINT } from '@/dev/server/print-endpoint';
import { expect, readPdf, test } from '@/test/support/browser';

function postHtml(request, origin, html) {
  return request.post(`${PRINT_ENDPOINT}?width=595&height=842`, {
    data: html,
    headers: { origin },
  });
}

test('the print endpoint refuses another origin', async ({ request }) => {
  const response = await postHtml(request, 'null', '<p>Text</p>');
  expect(response.ok()).toBe(false);
});

test('the printed page runs no script', async ({ request, baseURL }) => {
  const html = '<p>Static</p><script>document.write("Scripted")</script>';
  const { pages } = await readPdf(await (await postHtml(request, baseURL, html)).body());
  expect(pages[0].text).toBe('Static');
});

test('the printed page has no network', async ({ request, baseURL }) => {
  const requestedUrls = [];
  const imageServer = createServer(({ url }, response) => {
    requestedUrls.push(url);
    response.end();
  });
  await once(imageServer.listen(0, '127.0.0.1'), 'listening');
  const html = `<img src="http://127.0.0.1:${imageServer.address().port}/image.png">`;
  const response = await postHtml(request, baseURL, html);
  imageServer.close();

  expect(response.status()).toBe(200);
  expect(requestedUrls).toEqual([]);
});
