import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

const ROUTE = /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/products\/(.+)\/tokens\/([^:?]+)(:acknowledge)?/;

/** The two calls of Google Play's Developer API that check and acknowledge a purchase, on a loopback port. */
export async function fakeGooglePlay() {
  const sold = new Map();
  const server = createServer((request, response) => {
    const reply = (status, body) =>
      response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
    const refuse = (code, message) => reply(code, { error: { code, message } });
    const [, packageName, productId, token, acknowledging] = request.url.match(ROUTE) ?? [];
    const sale = sold.get(token);

    if (sale?.failWith) return refuse(sale.failWith, "The request failed.");
    if (!sale || sale.packageName !== packageName || sale.productId !== productId) return refuse(400, "Invalid Value");
    const { orderId, purchaseState, acknowledgementState } = sale;
    if (!acknowledging) return reply(200, { orderId, purchaseState, acknowledgementState });
    if (acknowledgementState === 1) return refuse(400, "The purchase is already acknowledged.");
    sale.acknowledgementState = 1;
    reply(204);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    rootUrl: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close(),
    /** Gives the receipt, and the store's record of the sale, which a test can read and change. */
    sell(fields = {}) {
      const proof = `${randomUUID()}.AO-J1O_x`;
      const sale = {
        packageName: "app.corkbell",
        productId: "remove_ads",
        orderId: `GPA.${randomUUID()}`,
        purchaseState: 0,
        acknowledgementState: 0,
        ...fields,
      };
      sold.set(proof, sale);
      return { receipt: { store: "googlePlay", proof }, sale };
    },
  };
}
