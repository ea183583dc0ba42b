import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { OperatorError } from '../../backend/core/errors.js';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|u?tun|tap|wg|tailscale)/i;

function lanAddress() {
  const address = Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address)
    throw new OperatorError(
      'This machine is on no network, so join one or set HOST to its address.',
    );
  return address;
}

// Kept, so that a phone which accepted it is not asked again at the next start.
async function certificateFor(address, dataDir) {
  const file = join(dataDir, `lan-${address}.pem`);
  if (!existsSync(file)) {
    const extensions = [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: address }] },
      { name: 'extKeyUsage', serverAuth: true },
    ];
    const pems = await generate([{ name: 'commonName', value: address }], {
      algorithm: 'sha256',
      extensions,
    });
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(file, `${pems.private}\n${pems.cert}\n`, { mode: 0o600 });
  }
  return readFile(file);
}

/** Settings and a server hook that add HTTPS on the next port, since browsers share a location only over it. */
export async function onLan(settings) {
  const hasOwnHost = !['127.0.0.1', '0.0.0.0', 'localhost'].includes(settings.host);
  const [host, address] = hasOwnHost ? [settings.host, settings.host] : ['0.0.0.0', lanAddress()];
  const port = settings.port + 1;
  const pem = await certificateFor(address, settings.dataDir);

  async function prepare(app) {
    const secure = createServer({ key: pem, cert: pem }, app.routing);
    secure.on('upgrade', (...upgrade) => app.server.emit('upgrade', ...upgrade));
    app.addHook('onClose', async () => secure.close().closeAllConnections());
    app.addHook('onReady', async () => {
      await once(secure.listen(port, host), 'listening').catch(({ code }) => {
        throw new OperatorError(`--lan also needs port ${port} (${code}), so set another PORT.`);
      });
    });
  }

  return { settings: { ...settings, host, publicUrl: `https://${address}:${port}` }, prepare };
}
