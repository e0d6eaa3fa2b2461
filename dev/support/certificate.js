import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import selfsigned from "selfsigned";

/** A self-signed certificate for 127.0.0.1. `pemFile` holds it with its key until `remove`. */
export async function loopbackCertificate() {
  const { cert, private: key } = await selfsigned.generate(null, {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  });
  const folder = await mkdtemp(path.join(tmpdir(), "chalkbell-tls-"));
  const pemFile = path.join(folder, "server.pem");
  await writeFile(pemFile, `${key}\n${cert}`);
  return { cert, pemFile, remove: () => rm(folder, { recursive: true }) };
}
