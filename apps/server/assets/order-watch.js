// Reloads an order's page once the server no longer says to wait.

const EVERY_MS = 2000;

async function look() {
  const page = await fetch(location.href)
    .then((response) => response.ok && response.text())
    .catch(() => false);
  if (page && !new DOMParser().parseFromString(page, 'text/html').querySelector('[data-waiting]'))
    location.reload();
  else setTimeout(look, EVERY_MS);
}

setTimeout(look, EVERY_MS);
