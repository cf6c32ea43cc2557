import { mapValues } from "es-toolkit";

import { RemoteFault } from "@/libs/sync/remote";

/**
 * A device's way to the server. `travel(leg, method)` is awaited for each "request", "reply" and listener's "event";
 * where it gives "lost", that request or reply does not arrive. Events wait while the device is offline.
 */
export function overNetwork(server, travel = async (leg, method) => {}) {
  let reconnected;
  let connection = Promise.resolve();
  const network = {
    travel,
    online: true,
    setOnline(online) {
      if (online) reconnected?.();
      else if (network.online) connection = new Promise((resolve) => (reconnected = resolve));
      network.online = online;
    },
  };

  async function cross(leg, method) {
    if ((await network.travel(leg, method)) === "lost" || !network.online) throw new RemoteFault("unreachable");
  }

  const remote = mapValues(server, (call, method) => async (...args) => {
    await cross("request", method);
    return call(...args).finally(() => cross("reply", method));
  });

  remote.listen = (feed, since, hear, fail) => {
    let listening = true;
    let line = Promise.resolve();
    async function deliver(items, confirmed) {
      if (items.length > 0) await network.travel("event", feed);
      await connection;
      if (listening) hear(items, confirmed);
    }
    const stop = server.listen(feed, since, (...event) => (line = line.then(() => deliver(...event))), fail);
    return () => {
      listening = false;
      stop();
    };
  };
  return Object.assign(network, { remote });
}
