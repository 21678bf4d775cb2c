import type { ReactElement, ReactNode } from 'react';

interface StatusHeadingProps {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
}

export function StatusHeading({ title, subtitle, accessory }: StatusHeadingProps): ReactElement {
  return (
    <div className="flex items-center gap-4">
      <div role="status" className="min-w-0 flex-1">
        <h2 className="text-title">{title}</h2>
        <p className="mt-1 text-secondary">{subtitle}</p>
      </div>
      {accessory}
    </div>
  );
}
