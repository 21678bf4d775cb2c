import { Tab, TabGroup, TabList, TabPanel, TabPanels } from '@headlessui/react';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface TabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The content of the selected tab. */
  children: ReactNode;
  className?: string;
  listClassName?: string;
  panelClassName?: string;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
  className,
  listClassName,
  panelClassName,
}: TabsProps<Value>): ReactElement {
  return (
    <TabGroup
      className={className}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={(index) => onChange(options[index]?.value ?? value)}
    >
      <TabList aria-label={label} className={clsx('flex flex-wrap gap-2', listClassName)}>
        {options.map((option) => (
          // A tab takes the focus by script, so `:focus-visible` matches after a click too; `data-focus` does not.
          <Tab
            key={option.value}
            className="min-h-chip rounded-pill border px-4 font-semibold tabular-nums transition hover:bg-surface-muted [&:not([data-focus])]:outline-none data-[selected]:border-foreground data-[selected]:bg-foreground data-[selected]:text-inverse"
          >
            {option.label}
          </Tab>
        ))}
      </TabList>
      <TabPanels className={panelClassName}>
        {options.map((option) => (
          <TabPanel key={option.value}>{children}</TabPanel>
        ))}
      </TabPanels>
    </TabGroup>
  );
}
