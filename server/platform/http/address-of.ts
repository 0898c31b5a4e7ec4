import { normalizeIP } from '@fastify/rate-limit';

/** What a stranger is counted by: an IPv4 address or an IPv6 network. A sender who has hung up has none. */
export const addressOf = ({ ip = '' }: { ip?: string }): string => normalizeIP(ip);
