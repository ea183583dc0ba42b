import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './errors.js';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const url = (protocol, error) => z.url({ protocol, error, abort: true });
const portProblem = 'must be a number from 0 to 65535';
const proxyAddress = z.union([z.enum(NAMED_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(portProblem)
    .int(portProblem)
    .min(0, portProblem)
    .max(65535, portProblem)
    .default(3000),
  PUBLIC_URL: url(/^https?$/, 'must be an address such as https://pets.example.org')
    .transform((value) => new URL(value))
    .refine(
      ({ href, origin }) => href === `${origin}/`,
      'must have nothing after the host and port',
    )
    .transform(({ origin }) => origin)
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: url(
    /^postgres(ql)?$/,
    'must look like postgres://user:password@host/database',
  ).optional(),
  SMTP_URL: url(/^smtps?$/, 'must look like smtps://user:password@host:465').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^@\r\n]+@[^@\s]+$/, 'must be an e-mail address')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.length && list.every((entry) => proxyAddress.safeParse(entry).success),
      'must list the addresses or ranges of your proxies, such as 127.0.0.1',
    )
    .optional(),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
      'must look like https://tiles.example.org/{z}/{x}/{y}.png',
    )
    .optional(),
});

export function readSettings(variables) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  if (env.PUBLIC_URL?.startsWith('https:') && !env.TRUST_PROXY) {
    throw new OperatorError(
      'With an HTTPS PUBLIC_URL, set TRUST_PROXY to the address of your proxy, or all visitors would share one rate limit.',
    );
  }
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? localUrl(env.HOST, env.PORT),
    dataDir: resolve(env.DATA_DIR),
    databaseFile: resolve(env.DATA_DIR, 'lost-pet.sqlite'),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ??
      `Lost Pet Tracking <alerts@${env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost'}>`,
    trustProxy: env.TRUST_PROXY,
    googleMapsWebKey: env.GOOGLE_MAPS_WEB_KEY ?? null,
    mapTileUrl: env.MAP_TILE_URL ?? null,
  };
}

export function localUrl(host, port) {
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** Whether a stranger's phone, on another network, could open this address. */
export function isPublicAddress(address) {
  const host = new URL(address).hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) return ipaddr.process(host).range() === 'unicast';
  return host.includes('.') && !/\.(localhost|local|lan|internal|home\.arpa)$/.test(host);
}
