import { createServer } from "node:http"
import sirv from "sirv"

const filesOf = (folder) => sirv(folder, { single: true, etag: true, maxAge: 0 })

/** Serves a web build on a free port of this machine. `serve` swaps the build and keeps the origin, and so the data. */
export const serveBuild = (folder = "dist") =>
  new Promise((resolve) => {
    let files = filesOf(folder)
    const server = createServer((request, response) => files(request, response)).listen(0, "127.0.0.1", () =>
      resolve({
        origin: `http://127.0.0.1:${server.address().port}`,
        serve: (other) => (files = filesOf(other)),
        close: () => server.close().closeAllConnections(),
      }),
    )
  })
