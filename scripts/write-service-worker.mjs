import { readFileSync, writeFileSync } from "node:fs";
import { generateSW } from "workbox-build";

const SITE = "dist/web";
const TAG = '<script src="/register-worker.js" defer></script>';

// A file of its own, since the server's content policy allows no inline script. Only HTTPS and
// localhost pages have service workers.
writeFileSync(
  `${SITE}/register-worker.js`,
  'addEventListener("load", () => navigator.serviceWorker?.register("/sw.js"));\n',
);
const page = readFileSync(`${SITE}/index.html`, "utf8").replace(TAG, "");
writeFileSync(`${SITE}/index.html`, page.replace("</body>", `${TAG}</body>`));

const { warnings } = await generateSW({
  swDest: `${SITE}/sw.js`,
  globDirectory: SITE,
  globPatterns: ["**/*"],
  // This also drops the default, which leaves out the fonts under assets/node_modules.
  globIgnores: ["scan/**", "metadata.json", "**/*.{br,gz,map}"],
  maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
  // The app has one address, which the cached index.html answers. API calls and the server's own
  // pages match nothing here, and go to the network.
  ignoreURLParametersMatching: [/./],
  runtimeCaching: [
    {
      urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith("/scan/"),
      handler: "StaleWhileRevalidate",
      options: { cacheName: "scan-reader" },
    },
  ],
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
