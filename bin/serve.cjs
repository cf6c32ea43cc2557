const { once } = require("node:events");
const { createServer } = require("node:http");
const sirv = require("sirv");

/** Serves a web build. Port 0 takes any free port. */
exports.serve = async function serve(folder, { port = 0, host = "127.0.0.1" } = {}) {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true })).listen(port, host);
  await once(server, "listening");
  return {
    url: `http://${host === "127.0.0.1" ? "localhost" : host}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
};
