import { createServer } from "node:http"
import sirv from "sirv"

/** Serves a web build on a free port of this machine. */
export const serveBuild = (folder = "dist") =>
  new Promise((resolve) => {
    const server = createServer(sirv(folder, { single: true, etag: true })).listen(0, "127.0.0.1", () =>
      resolve({
        origin: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections(),
      }),
    )
  })
