import { useId, type ReactElement, type ReactNode } from 'react';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, accessory, className, children }: SectionProps): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className={className}>
      <div className="mb-2 flex items-center justify-between gap-4">
        <h2 id={titleId} className="text-heading">
          {title}
        </h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
