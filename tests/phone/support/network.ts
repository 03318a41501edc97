// A network on which nothing moves until the test says so, and then meets the fate it is given.
const answer = (status, text) => ({ status, json: async () => JSON.parse(text) });

const OVERLOADED = JSON.stringify({ code: "unavailable", message: "Busy" });

/** Lets every promise chain run until it waits for the network again. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function createNetwork(reachServer) {
  /** Requests on their way out, and replies on their way back. */
  let inFlight = [];
  /** Uploads that the phone gave up on, and that have yet to arrive. */
  const stragglers = [];

  async function reach({ url, init }) {
    const response = await reachServer(url, init);
    return answer(response.status, await response.text());
  }

  const fates = {
    async delivered(packet) {
      packet.resolve(await reach(packet));
    },
    async slowReply(packet) {
      inFlight.push({ ...packet, reply: await reach(packet) });
    },
    async lostReply(packet) {
      await reach(packet);
      packet.reject(new Error("Timed out"));
    },
    dropped: (packet) => packet.reject(new Error("No route")),
    overtaken(packet) {
      // Only a session carries the time of its edit; a late kudos cannot be told from a new one.
      if (packet.url.endsWith("/api/sessions")) stragglers.push(packet);
      packet.reject(new Error("Timed out"));
    },
    overloaded: (packet) => packet.resolve(answer(503, OVERLOADED)),
    portal: (packet) => packet.resolve(answer(200, "<html>Log in to the Wi-Fi</html>")),
    portalRefusal: (packet) => packet.resolve(answer(401, '{"error":"Accept the terms first"}')),
  };

  /** Moves one packet on. */
  async function move(index, fate) {
    const [packet] = inFlight.splice(index, 1);
    if (packet.reply) packet.resolve(packet.reply);
    else await fates[fate](packet);
    await settle();
  }

  return {
    count: () => inFlight.length,
    move,

    transportFor: (sender) => (url, init) =>
      new Promise((resolve, reject) => inFlight.push({ sender, url, init, resolve, reject })),

    /** The app has died, and its sockets with it. */
    disconnect(sender) {
      inFlight = inFlight.filter((packet) => packet.sender !== sender);
    },

    async deliverStragglers() {
      for (const packet of stragglers.splice(0)) await reach(packet);
    },

    /** A good signal, until nothing is left to send. */
    async drain() {
      await settle();
      while (inFlight.length > 0) await move(0, "delivered");
    },
  };
}
