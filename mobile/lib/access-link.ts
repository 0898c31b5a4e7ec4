export interface Credentials {
  companyCode: string;
  username: string;
  password: string;
}

/** What an access letter's QR code holds. A fragment never reaches a server or its logs. */
export const accessLinkOf = (serverUrl: string, { companyCode, username, password }: Credentials): string =>
  `${serverUrl}/sign-in#${new URLSearchParams({ c: companyCode, u: username, p: password }).toString()}`;

/** `undefined` for any other text. */
export function parseAccessLink(link: string): { address: string; credentials: Credentials } | undefined {
  const [address = '', fragment] = link.split('#');
  const [companyCode, username, password] = ['c', 'u', 'p'].map((key) => new URLSearchParams(fragment).get(key));
  return companyCode && username && password
    ? { address, credentials: { companyCode, username, password } }
    : undefined;
}
