import axios from 'axios';
import { useEffect, useState } from 'react';

import { standInUrl } from './parameters';

const POLL_INTERVAL_MS = 1500;

export interface Mail {
  subject: string;
  text: string;
}

/** Returns the stand-in's mail, newest first, or null until the stand-in has answered. */
export function useInbox(): Mail[] | null {
  const [inbox, setInbox] = useState<Mail[] | null>(null);

  useEffect(() => {
    function loadInbox(): void {
      axios.get<Mail[]>(`${standInUrl}/mail`).then(
        response => setInbox(response.data),
        () => setInbox(null)
      );
    }
    loadInbox();
    const timer = setInterval(loadInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return inbox;
}

export function findSignInCode(mail: Mail): string | undefined {
  return /\d{6}/.exec(mail.text)?.[0];
}
