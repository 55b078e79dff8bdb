import { serveExportedPreview, startTemporaryServer } from '../../dev/tools/temporary-stack';

/** One server and one preview for the whole run. Tests keep apart by making their own people and bands. */
export default async function startStack() {
  const preview = await serveExportedPreview();
  const server = await startTemporaryServer(`${preview.url}/`);
  const { url: serverUrl, databaseUrl } = server.world;
  process.env.ROOMTONE_STACK = JSON.stringify({ previewUrl: preview.url, serverUrl, databaseUrl });

  return async () => {
    preview.stop();
    await server.stop();
  };
}
