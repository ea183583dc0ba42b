// A PushSender has one method: send(token, title, body, data?) → 'accepted' | 'rejected'.

/**
 * The default sender. It is handed tokens read in the transaction that stored the alert, so a device
 * that is not connected now finds the alert when it catches up.
 */
export class LivePushSender {
  constructor(bus) {
    this.bus = bus;
  }

  send(token, title, body, data) {
    if (!token) return 'rejected';
    this.bus.publish(token, { type: 'push', title, body, data });
    return 'accepted';
  }
}

/** Records messages, and accepts every token except those marked invalid. */
export class MemoryPushSender {
  messages = [];
  #invalid = new Set();

  markInvalid(token) {
    this.#invalid.add(token);
  }

  send(token, title, body, data) {
    if (this.#invalid.has(token)) return 'rejected';
    this.messages.push({ token, title, body, data });
    return 'accepted';
  }
}
