import { setTimeout as sleep, setImmediate as nextTurn } from 'node:timers/promises';
import pg from 'pg';
import { GAP_TOPIC, LocalBus } from '../bus.js';
import { newSecret } from '../secrets.js';

const CHANNEL = 'lost_pet';
const PAYLOAD_BYTES = 7900;
const RETRY_MS = 500;

/** Also carries each message to the other processes on the database, through LISTEN/NOTIFY. */
export class PostgresBus extends LocalBus {
  #origin = newSecret();
  #outgoing = [];
  #sending = null;
  #closed = false;
  #listener;

  constructor(pool, connection, log) {
    super();
    Object.assign(this, { pool, connection, log });
  }

  async listen() {
    const client = new pg.Client(this.connection);
    client.on('error', (err) => this.log.warn({ err }, 'The database listener dropped'));
    client.on('notification', ({ payload }) => this.#receive(payload));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (this.#closed) return client.end();
    client.once('end', () => this.#listenAgain());
    this.#listener = client;
  }

  publish(topic, message) {
    super.publish(topic, message);
    this.#outgoing.push(JSON.stringify([topic, message]));
    this.#sending ??= this.#send();
  }

  async close() {
    this.#closed = true;
    await this.#sending;
    await this.#listener.end();
    await super.close();
  }

  async #listenAgain() {
    while (!this.#closed) {
      try {
        await this.listen();
        return super.publish(GAP_TOPIC);
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  #receive(payload) {
    if (payload.startsWith(this.#origin)) return;
    for (const line of payload.split('\n').slice(1)) super.publish(...JSON.parse(line));
  }

  async #send() {
    await nextTurn();
    while (this.#outgoing.length) {
      const payloads = this.#pack(this.#outgoing.splice(0));
      try {
        await this.pool.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
      } catch (err) {
        this.log.warn({ err }, 'Other processes could not be notified');
        if (this.#closed) break;
        // The alerts are stored, so the others need only hear that there is something to catch up on.
        this.#outgoing.unshift(JSON.stringify([GAP_TOPIC]));
        await sleep(RETRY_MS);
      }
    }
    this.#sending = null;
  }

  #pack(lines) {
    const payloads = [];
    let room = 0;
    for (const line of lines) {
      const bytes = Buffer.byteLength(line) + 1;
      if (bytes > room) {
        payloads.push(this.#origin);
        room = PAYLOAD_BYTES;
      }
      payloads[payloads.length - 1] += `\n${line}`;
      room -= bytes;
    }
    return payloads;
  }
}
