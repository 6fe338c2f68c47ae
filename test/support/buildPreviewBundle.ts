/** Metro bundles on the first request, which would count against the first test's timeout. */
export default async function buildPreviewBundle({ webServer }) {
  const html = await (await fetch(webServer.url)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, webServer.url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status=${response.status}: ${body}`);
}
