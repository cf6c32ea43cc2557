import { generateKeyPairSync, randomUUID, sign, X509Certificate } from "node:crypto";
import { KJUR } from "jsrsasign";

const AUTHORITY = { extname: "basicConstraints", critical: true, cA: true };
const appleMark = (oid) => ({ extname: `1.2.840.113635.100.${oid}`, extn: { null: null } });

function certify(name, ext, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: "200101000000Z",
    notafter: "400101000000Z",
    sbjpubkey: publicKey,
    ext,
    sigalg: "SHA256withECDSA",
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

const encode = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

/** Signs transactions as the App Store does, under a root certificate of its own. */
export function fakeAppStore() {
  const root = certify("Root", [AUTHORITY]);
  const intermediate = certify("Intermediate", [AUTHORITY, appleMark("6.2.1")], root);
  const leaf = certify("Leaf", [appleMark("6.11.1")], intermediate);
  const header = encode({ alg: "ES256", x5c: [leaf, intermediate, root].map(({ der }) => der.toString("base64")) });

  return {
    rootCertificate: root.der,
    sell(fields = {}) {
      const signed = `${header}.${encode({
        transactionId: randomUUID(),
        originalTransactionId: randomUUID(),
        bundleId: "app.corkbell",
        productId: "remove_ads",
        type: "Non-Consumable",
        environment: "Production",
        signedDate: Date.UTC(2027, 0, 7),
        ...fields,
      })}`;
      const signature = sign("sha256", Buffer.from(signed), { key: leaf.privateKey, dsaEncoding: "ieee-p1363" });
      return { store: "appStore", proof: `${signed}.${signature.toString("base64url")}` };
    },
  };
}
