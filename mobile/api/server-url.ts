/** What someone typed as their server's address, as an origin. Plain HTTP passes only in development. */
export function parseServerUrl(typed: string, { allowHttp }: { allowHttp: boolean }): string | undefined {
  const address = typed.trim();
  try {
    const { protocol, origin } = new URL(address.includes('://') ? address : `https://${address}`);
    return protocol === 'https:' || (allowHttp && protocol === 'http:') ? origin : undefined;
  } catch {
    return undefined;
  }
}
