import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Picks text fields from a query or a body. One that is missing, repeated or not text is empty. */
export function textFields<Name extends string>(
  source: unknown,
  ...names: Name[]
): Record<Name, string> {
  const entries = names.map((name) => {
    const value = (source as Record<string, unknown> | null | undefined)?.[name];
    return [name, typeof value === 'string' ? value : ''];
  });
  return Object.fromEntries(entries);
}

export const getBearerToken = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Who a rate limit counts against. One subscriber has a whole /64 of IPv6 addresses. */
export function clientOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, 8).join('.');
}
