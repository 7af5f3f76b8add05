import { useEffect, useState, type ReactElement } from 'react';
import { formatPhone } from '../../src/shared/domain/phone';

const POLL_INTERVAL_MS = 1_000;

interface DemoLogin {
  name: string;
  phone: string;
  description: string;
}

/** Returns null while the dev server is unreachable. Polls only while the panel is displayed. */
function usePolledRoute<Body>(path: string): Body | null {
  const [body, setBody] = useState<Body | null>(null);

  useEffect(() => {
    async function loadBody(): Promise<void> {
      if (document.getElementById('demo-panel')?.checkVisibility()) {
        const response = await fetch(`/api${path}`).catch(() => null);
        setBody(response?.ok ? await response.json() : null);
      }
    }

    loadBody();
    const intervalId = setInterval(loadBody, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [path]);

  return body;
}

export function DemoPanel(): ReactElement {
  const logins = usePolledRoute<DemoLogin[]>('/dev/logins');
  const sms = usePolledRoute<{ phone: string; code: string }>('/dev/sms');

  return (
    <>
      <section>
        <h2>Latest SMS code</h2>
        {sms ? (
          <p>
            <strong className="sms-code">{sms.code}</strong>
            <small>Sent to {formatPhone(sms.phone)}</small>
          </p>
        ) : (
          <p>Enter a number in the app to get one.</p>
        )}
      </section>
      <section>
        <h2>Demo logins</h2>
        {logins?.map(login => (
          <p key={login.phone}>
            <strong>{formatPhone(login.phone)}</strong>
            <small>
              {login.name} · {login.description}
            </small>
          </p>
        )) ?? <p>Waiting for the dev server.</p>}
      </section>
    </>
  );
}
