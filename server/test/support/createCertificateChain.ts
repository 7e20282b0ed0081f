import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A root, intermediate and leaf shaped like Apple's, valid for 30 days from now. */
export function createCertificateChain({ leafOid = '1.2.840.113635.100.6.11.1' } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'masthead-chain-'));
  const runOpenssl = (command) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });

  function issueCertificate(name, issuerName, extensions) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    writeFileSync(
      join(directory, `${name}.key`),
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
    );
    writeFileSync(join(directory, `${name}.ext`), extensions.join('\n'));
    const signer = issuerName
      ? `-CA ${issuerName}.pem -CAkey ${issuerName}.key`
      : `-signkey ${name}.key`;
    runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    runOpenssl(
      `x509 -req -in ${name}.csr ${signer} -set_serial 1 -days 30 -sha256 -extfile ${name}.ext -out ${name}.pem`,
    );
    return {
      privateKey,
      der: new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw,
    };
  }

  try {
    const authority = 'basicConstraints=critical,CA:TRUE';
    const root = issueCertificate('root', null, [authority]);
    const intermediate = issueCertificate('intermediate', 'root', [
      authority,
      '1.2.840.113635.100.6.2.1=ASN1:NULL',
    ]);
    const leaf = issueCertificate('leaf', 'intermediate', [`${leafOid}=ASN1:NULL`]);
    return {
      rootCertificate: root.der,
      leafKey: leaf.privateKey,
      x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
