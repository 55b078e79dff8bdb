import { useEffect, useState, type CSSProperties } from 'react';

const desk: CSSProperties = {
  display: 'flex',
  flex: 1,
  gap: 40,
  alignItems: 'center',
  justifyContent: 'center',
  background: '#CFC7DE',
};
const pane: CSSProperties = {
  height: 'min(844px, 100vh - 32px)',
  border: 0,
  borderRadius: 36,
  boxShadow: '0 12px 40px rgb(40 10 90 / 20%)',
};

/** On a wide window: the app at phone width, with the test logins and the inbox beside it. */
export function Desk({ serverUrl }: { serverUrl: string }) {
  const [appAddress] = useState(location.href);
  // The address may hold a sign-in token, which a reload must not send again.
  useEffect(() => history.replaceState(null, '', '/'), []);
  return (
    <div style={desk}>
      <iframe
        title="Roomtone"
        src={appAddress}
        allow="microphone; autoplay; geolocation; clipboard-read; clipboard-write"
        style={{ ...pane, width: 390 }}
      />
      <iframe title="Test logins and inbox" src={`${serverUrl}/dev`} style={{ ...pane, width: 420 }} />
    </div>
  );
}
