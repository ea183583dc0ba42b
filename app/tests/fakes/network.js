import { Buffer } from 'node:buffer';

const { host } = globalThis;

const BOUNDARY = 'form-boundary';
const ABNORMAL_CLOSE = 1006;

/** React Native reads the file behind each `{uri}` part, and Android refuses one with no type. */
function encodeForm(form, readFile) {
  const parts = form.getParts().map(({ uri, string, headers }) => {
    if (uri && !headers['content-type']) throw new Error('A file part needs a content type');
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return { head: head.join(''), content: Buffer.from(uri ? readFile(uri) : string) };
  });
  const chunks = parts.flatMap(({ head, content }) => [
    `--${BOUNDARY}\r\n${head}\r\n`,
    content,
    '\r\n',
  ]);
  return {
    contents: parts.map(({ content }) => content),
    body: Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk))),
  };
}

/** A phone's XMLHttpRequest and WebSocket, over real connections that a test can cut. */
export function createNetwork(readFile) {
  const [calls, sockets] = [new Set(), new Set()];

  class XMLHttpRequest {
    status = 0;
    onloadend = null;
    headers = {};
    responseHeaders = [];
    upload = new EventTarget();

    open(method, url) {
      Object.assign(this, { method, url });
    }
    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }
    getAllResponseHeaders() {
      return this.responseHeaders.map((header) => header.join(': ')).join('\r\n');
    }
    async exchange(content) {
      if (!network.isUp) throw new Error('No signal');
      const { method, url, headers } = this;
      const form = content?.getParts && encodeForm(content, readFile);
      if (form) {
        headers['content-type'] =
          `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
        network.uploads.push(...form.contents);
      }
      const response = await host.fetch(url, { method, headers, body: form?.body ?? content });
      this.responseText = await response.text();
      Object.assign(this, { status: response.status, responseHeaders: [...response.headers] });
    }
    async send(content) {
      calls.add(this);
      network.requests.push(this);
      const failure = await this.exchange(content).catch((error) => error);
      if (!calls.delete(this)) return;
      if (failure) this.onerror(failure);
      this.onloadend();
    }
  }

  class WebSocket {
    static OPEN = 1;
    readyState = 0;

    constructor(url) {
      sockets.add(this);
      if (!network.isUp) {
        setImmediate(() => this.end(ABNORMAL_CLOSE));
        return;
      }
      this.wire = new host.WebSocket(url)
        .on('error', () => this.onerror?.({}))
        .on('close', (code) => this.end(code))
        .on('open', () => {
          this.readyState = WebSocket.OPEN;
          this.onopen?.();
        })
        .on('message', (data) => {
          this.hasHeard = true;
          if (sockets.has(this)) this.onmessage?.({ data: String(data) });
        });
    }
    send(text) {
      if (this.readyState === 0) throw new Error('INVALID_STATE_ERR');
      if (sockets.has(this)) this.wire.send(text);
    }
    close() {
      this.end(1000);
    }
    vanish() {
      this.wire?.terminate();
      return sockets.delete(this);
    }
    end(code) {
      if (!this.vanish()) return;
      this.readyState = 3;
      this.onclose?.({ code });
    }
  }

  const network = {
    isUp: true,
    requests: [],
    uploads: [],
    sockets,
    globals: { XMLHttpRequest, WebSocket },
    isSettled: () => calls.size === 0 && [...sockets].some((socket) => socket.hasHeard),
    dropSockets: () => sockets.forEach((socket) => socket.end(ABNORMAL_CLOSE)),
    /** The sockets die, and the app is not told. */
    silenceSockets: () => sockets.forEach((socket) => socket.vanish()),
    /** Nothing that is under way is ever answered. */
    freeze() {
      calls.clear();
      network.silenceSockets();
    },
  };
  return network;
}
