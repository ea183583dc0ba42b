import { EventEmitter } from 'node:events';

/** Published when messages from other processes may have been missed. */
export const GAP_TOPIC = 'gap';

/** Carries messages to the open sockets of this process, by topic. */
export class LocalBus {
  #topics = new EventEmitter().setMaxListeners(0);

  subscribe(topic, listener) {
    this.#topics.on(topic, listener);
    return () => this.#topics.off(topic, listener);
  }

  publish(topic, message) {
    this.#topics.emit(topic, message);
  }

  async close() {
    this.#topics.removeAllListeners();
  }
}

/** Tells these people's open screens to load again, once the transaction commits. */
export const signalChange = ({ bus, afterCommit }, people) =>
  afterCommit(() => people.forEach(({ id }) => bus.publish(id, { type: 'refresh' })));

/** Closes the sockets of these sessions, accounts or caretaker links, once the transaction commits. */
export const signalEnd = ({ bus, afterCommit }, ids) =>
  afterCommit(() => ids.forEach((id) => bus.publish(id, { type: 'ended' })));
