import axios, { AxiosError } from 'axios';

/** What the pretend server answers, by "GET /path": a body, or a function of the request that gives one. */
export const answers = new Map();

// Set before the app makes its client, which copies these defaults. Any other call finds no network.
axios.defaults.adapter = async (config) => {
  const answer = answers.get(`${config.method.toUpperCase()} ${config.url}`);
  if (answer === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const data = typeof answer === 'function' ? await answer(config) : answer;
  return { status: 200, statusText: 'OK', headers: {}, config, data };
};
