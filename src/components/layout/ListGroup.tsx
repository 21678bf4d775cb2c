import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../foundation/Divider';
import { Text } from '../foundation/Text';
import { Card } from './Card';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
  className?: string;
}

export function ListGroup({ title, children, className }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx('gap-2', className)}>
      {Boolean(title) && (
        <Text role="heading" variant="bodySmall" weight="semibold" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <Card isPadded={false} className="px-4">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
