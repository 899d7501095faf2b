import axios from 'axios';
import { useEffect, useState } from 'react';

import { standInUrl } from './parameters';

const POLL_INTERVAL_MS = 1500;

interface Mail {
  /** Contains the sign-in code. */
  subject: string;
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
