import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError, TIMED_OUT, UNREACHABLE } from './errors';

const TIMEOUT_MS = 15_000;

/** What the rest of the app does about answers that concern more than their own call. */
interface Reactions {
  onContact(reachable: boolean): void;
  onSignedOut(): void;
  onNotAllowed(): void;
}

const client = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
let reactions: Reactions | undefined;
let token: string | undefined;

export function connectTo(serverUrl: string, given: Reactions): void {
  client.defaults.baseURL = serverUrl;
  reactions = given;
}

export function setToken(given: string | undefined): void {
  token = given;
}

export const addressOf = (path: string) => client.getUri({ url: path });
export const bearerHeader = (): Record<string, string> => (token ? { Authorization: `Bearer ${token}` } : {});

/** The error for a refusal, from axios or from a file transfer. A 401 for an older token signs nobody out. */
export function refused(status: number, body: unknown, sentAuthorization: unknown): ApiError {
  if (status === 401 && token && sentAuthorization === bearerHeader().Authorization) reactions?.onSignedOut();
  if (status === 403) reactions?.onNotAllowed();
  return ApiError.fromAnswer(status, body);
}

client.interceptors.request.use(
  (request) => {
    request.headers.set(bearerHeader());
    return request;
  },
  null,
  { synchronous: true },
);

client.interceptors.response.use(
  (response) => {
    reactions?.onContact(true);
    return response;
  },
  ({ response, code }: AxiosError) => {
    reactions?.onContact(Boolean(response?.status));
    if (response?.status)
      throw refused(response.status, response.data, response.config.headers.Authorization);
    throw new ApiError(code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE);
  },
);

const call = async <Answer>(request: AxiosRequestConfig) => (await client.request<Answer>(request)).data;

export const http = {
  get: <Answer>(url: string, params?: object) => call<Answer>({ url, params }),
  post: <Answer = void>(url: string, data?: object) => call<Answer>({ method: 'POST', url, data }),
  put: <Answer = void>(url: string, data?: object) => call<Answer>({ method: 'PUT', url, data }),
  patch: <Answer = void>(url: string, data: object) => call<Answer>({ method: 'PATCH', url, data }),
  delete: <Answer = void>(url: string, data?: object) => call<Answer>({ method: 'DELETE', url, data }),
};
