// A service worker that gives each file in the browser's private file system an address, as
// file:// does on a phone.
const PREFIX = '/stored/';

async function serve(path) {
  const [folder, name] = path.split('/');
  const root = await navigator.storage.getDirectory();
  const file = await (await root.getDirectoryHandle(folder)).getFileHandle(name);
  return new Response(await (await file.getFile()).arrayBuffer(), {
    headers: { 'Content-Type': 'image/jpeg' },
  });
}

addEventListener('install', (event) => {
  // Other requests must not wait for this worker to wake.
  const others = { not: { urlPattern: `${PREFIX}*` } };
  event.waitUntil(event.addRoutes?.({ condition: others, source: 'network' }));
  self.skipWaiting();
});
addEventListener('message', () => self.clients.claim());
addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith(PREFIX)) return;
  // A file can go between a screen asking for it and getting it; phones show nothing then.
  event.respondWith(
    serve(pathname.slice(PREFIX.length)).catch(() => new Response(null, { status: 204 })),
  );
});
