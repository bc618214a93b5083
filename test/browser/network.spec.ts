import { existsSync } from 'node:fs';
import path from 'node:path';
import { PREVIEW_DIRECTORY } from '../../scripts/previewServer';
import { expect, test } from './support/fixtures';
import { tourApp } from './support/tour';

function isOwnFileRequest(request, baseURL) {
  const { origin, pathname } = new URL(request.url());
  const isExportedFile = existsSync(path.join(PREVIEW_DIRECTORY, decodeURIComponent(pathname)));
  return (
    request.method() === 'GET' &&
    origin === baseURL &&
    (request.isNavigationRequest() || isExportedFile)
  );
}

test('a tour of the whole app requests nothing beyond its own files', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const ownUrls = [];
  const otherUrls = [];
  context.on('request', (request) => {
    if (isOwnFileRequest(request, baseURL)) ownUrls.push(request.url());
    else otherUrls.push(request.url());
  });
  page.on('websocket', (socket) => otherUrls.push(socket.url()));

  await tourApp(app);

  expect(ownUrls).not.toEqual([]);
  expect(otherUrls).toEqual([]);
});
