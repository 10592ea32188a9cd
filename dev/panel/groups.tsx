import type { ReactElement, ReactNode } from 'react';

interface GroupProps {
  title: string;
  children: ReactNode;
}

export function Group({ title, children }: GroupProps): ReactElement {
  return (
    <section className="group">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A group of rarely used controls, closed at first. */
export function FoldedGroup({ title, children }: GroupProps): ReactElement {
  return (
    <details>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}
