import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import axios, { AxiosError } from 'axios';

/** What the pretend server answers, by "GET /path": a body, or a function of the request that gives one. */
export const answers = new Map();

/** The presets have no network, so calls to a real server on loopback go through Node's. */
async function askLoopback(config) {
  const response = await new Promise((resolve, reject) => {
    request(axios.getUri(config), { method: config.method, headers: config.headers.toJSON() }, resolve)
      .on('error', reject)
      .end(config.data);
  });
  const answer = {
    status: response.statusCode,
    headers: response.headers,
    config,
    data: await text(response),
  };
  if (answer.status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, answer);
  return answer;
}

// Set before the app makes its client, which copies these defaults. Any other call finds no network.
axios.defaults.adapter = async (config) => {
  if (config.baseURL?.startsWith('http://127.0.0.1:')) return askLoopback(config);
  const answer = answers.get(`${config.method.toUpperCase()} ${config.url}`);
  if (answer === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const data = typeof answer === 'function' ? await answer(config) : answer;
  return { status: 200, statusText: 'OK', headers: {}, config, data };
};
