import { App } from '@roomtone/mobile/App';
import { registerRootComponent } from 'expo';
import { Desk } from './Desk';
import { browserDevice } from './device';

const DESK_FROM_WIDTH = 900;

// Browser tests share one export among servers on changing ports, and name theirs in storage.
const serverUrl = localStorage.getItem('server') ?? String(process.env.EXPO_PUBLIC_API_URL);
const onDesk = window.innerWidth >= DESK_FROM_WIDTH && window.self === window.top;

// A test login replaces whoever is signed in.
if (new URLSearchParams(location.search).has('test-login')) localStorage.removeItem('secret/session.1');

registerRootComponent(() =>
  onDesk ? <Desk serverUrl={serverUrl} /> : <App device={browserDevice} serverUrl={serverUrl} />,
);
