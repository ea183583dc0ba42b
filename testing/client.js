let lastAddress = 0;

/** A client address of its own, as a trusted proxy would name it, so that callers share no limit. */
export function newAddress() {
  lastAddress += 1;
  return `10.${[16, 8, 0].map((shift) => (lastAddress >> shift) & 255).join('.')}`;
}

function encode(body) {
  if (body === undefined || body instanceof FormData || body instanceof URLSearchParams)
    return { body };
  return {
    body: typeof body === 'string' ? body : JSON.stringify(body),
    type: { 'content-type': 'application/json' },
  };
}

/** Calls a server as one person. `send` reports any answer; the verbs expect success and give its body. */
export function clientOf(url, headers = {}) {
  const always = { 'x-forwarded-for': newAddress(), ...headers };

  async function send(method, path, content) {
    const { body, type } = encode(content);
    const response = await fetch(new URL(path, url), {
      method,
      body,
      headers: { ...type, ...always },
      redirect: 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  const succeed = (method) => async (path, content) => {
    const { status, text, body } = await send(method, path, content);
    if (status >= 400)
      throw new Error(`${method} ${path} answered ${status}: ${text.slice(0, 300)}`);
    return body;
  };

  return {
    url,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    with: (more, otherUrl = url) => clientOf(otherUrl, { ...always, ...more }),
  };
}
