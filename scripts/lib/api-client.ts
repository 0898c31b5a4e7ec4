import { io, type Socket } from 'socket.io-client';
import { accountEvents, accountRoutes } from '@contract/core/accounts';
import { mediaRoutes } from '@contract/core/media';
import { userAdminRoutes, type NewUser, type User } from '@contract/core/people';
import { Refusal, type RefusalBody } from '@contract/kit/refusal';
import { pathOf, type InputOf, type ResponseOf, type Route } from '@contract/kit/route';

interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: File;
  headers?: Record<string, string>;
}

/** The public API from Node, for tests, the benchmark and the drill. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  request(route: Route, { params, query = {}, body, file, headers }: RawInput = {}): Promise<Response> {
    const search = new URLSearchParams(
      Object.entries(query).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]])),
    );
    const form = new FormData();
    if (file) form.set('file', file);
    return fetch(`${this.url}${pathOf(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: file ? form : JSON.stringify(body),
    });
  }

  /** Resolves to the answer, or rejects with a `Refusal` that has `status`, `code` and `body`. */
  async call<R extends Route>(route: R, input?: InputOf<R> & { file?: File }): Promise<ResponseOf<R>> {
    const response = await this.request(route, input as RawInput);
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new Refusal(response.status, answer as RefusalBody);
    return answer as ResponseOf<R>;
  }

  async upload(content: BlobPart, name = 'file.bin', type = ''): Promise<string> {
    return (await this.call(mediaRoutes.upload, { file: new File([content], name, { type }) })).mediaKey;
  }

  /** Resolves once the socket is subscribed. It does not reconnect. */
  connect(): Promise<Socket> {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
    });
    return new Promise((resolve, reject) =>
      socket.once(accountEvents.ready.name, () => resolve(socket)).once('connect_error', reject),
    );
  }
}

export interface Login {
  companyCode: string;
  username: string;
  password: string;
}

export class SignedInClient extends ApiClient {
  readonly id: string;

  constructor(
    url: string,
    token: string,
    readonly user: User,
    readonly login: Login,
  ) {
    super(url, token);
    this.id = user.id;
  }

  /** As an admin: a new colleague who has signed in and chosen a password. */
  async addPerson(profile: NewUser): Promise<SignedInClient> {
    const { user, password } = await this.call(userAdminRoutes.create, { body: profile });
    return signIn(this.url, { companyCode: this.login.companyCode, username: user.username, password });
  }
}

/** Signs in, and replaces an issued password as a first sign-in must. */
export async function signIn(url: string, login: Login): Promise<SignedInClient> {
  const { token, user, mustChangePassword } = await new ApiClient(url).call(accountRoutes.signIn, { body: login });
  const password = mustChangePassword ? `own-${login.password}` : login.password;
  const client = new SignedInClient(url, token, user, { ...login, password });
  if (mustChangePassword)
    await client.call(accountRoutes.changePassword, {
      body: { currentPassword: login.password, newPassword: password },
    });
  return client;
}
