import { useInbox } from './useInbox';

const VISIBLE_MAIL_COUNT = 3;

export function InboxSection() {
  const inbox = useInbox();
  return (
    <section>
      <h2>Inbox</h2>
      {inbox === null && <p>Waiting for the stand-in server…</p>}
      {inbox?.length === 0 && <p>Sign-in codes arrive here.</p>}
      {inbox?.slice(0, VISIBLE_MAIL_COUNT).map((mail, index) => (
        <p key={inbox.length - index}>{mail.subject}</p>
      ))}
    </section>
  );
}
