import { useEffect, useState } from 'react';

import { useInbox } from './useInbox';

/** The banner covers the app's header, so it stays only long enough to type the code. */
const VISIBLE_DURATION_MS = 20_000;

/** Shows sign-in mail that arrives while the page is open, where there is no room for the panel. */
export function MailBanner() {
  const inbox = useInbox();
  const [seenCount, setSeenCount] = useState<number | null>(null);
  if (inbox && seenCount === null) setSeenCount(inbox.length);

  const mailCount = inbox?.length;
  useEffect(() => {
    if (mailCount === undefined) return;
    const timer = setTimeout(() => setSeenCount(mailCount), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mailCount]);

  const newestMail = inbox?.[0];
  if (!inbox || !newestMail || seenCount === null || inbox.length <= seenCount) return null;
  return (
    <aside className="mail-banner" dir="ltr">
      <span>Mail: {newestMail.subject}</span>
      <button onClick={() => setSeenCount(inbox.length)}>Dismiss</button>
    </aside>
  );
}
