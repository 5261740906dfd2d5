import { useQuery } from '@tanstack/react-query';

import { Section } from '../Section';
import { server } from '../server';

export function MailSection() {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['mail'],
    queryFn: () => server.mailbox.listMessages(),
    refetchInterval: 1_000,
  });

  return (
    <Section title="Mail" note="Sign-in codes and other mail to any address arrive here.">
      {isError && <p role="alert">The mail catcher does not answer. Is npm run dev running?</p>}
      <div className="messages">
        {messages.map(({ id, recipient, subject, text }, index) => (
          <details key={id} open={index === 0}>
            <summary>
              {subject} <span className="note">{recipient}</span>
            </summary>
            <p>{text.trim()}</p>
          </details>
        ))}
      </div>
    </Section>
  );
}
