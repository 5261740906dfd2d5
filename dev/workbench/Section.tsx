import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  note?: string;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function Section({ title, note, isHighlighted, children }: SectionProps) {
  return (
    <section aria-label={title} data-highlighted={isHighlighted}>
      <h2>{title}</h2>
      {children}
      {note && <p className="note">{note}</p>}
    </section>
  );
}
