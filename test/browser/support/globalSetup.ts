import { serveWebBuild } from '../../../dev/webBuild';

/** Builds and serves the app, unless APP_URL names a server that already does. */
export default async function setUpApp() {
  if (process.env.APP_URL) return undefined;
  const webBuild = await serveWebBuild();
  process.env.APP_URL = webBuild.url;
  return webBuild.close;
}
