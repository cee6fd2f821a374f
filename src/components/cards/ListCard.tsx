import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from '../layout/Divider';
import { Card } from './Card';

/** Groups rows in one card, with a divider between direct children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Card padded={false}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
