import { createServer } from "node:http";
import sirv from "sirv";

/** Serves the web build on a free loopback port. */
export async function serveSite(folder = "dist", port = 0) {
  const server = createServer(sirv(folder, { dev: true, etag: true }));
  await new Promise((listening) => server.listen(port, "127.0.0.1", listening));
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
