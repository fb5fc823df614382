import ipaddr from 'ipaddr.js';

/**
 * The subject of every limit per IP address. An IPv6 subscriber can use any address of a /64, so
 * that network counts as one client.
 */
export function getClientNetwork({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
