import { type ReactNode, useState } from 'react';
import { Button } from './button';

interface Props<T> {
  values: readonly T[];
  atATime: number;
  /** In the plural. */
  noun: string;
  children: (value: T, index: number) => ReactNode;
}

export function ListInParts<T>({ values, atATime, noun, children }: Props<T>): ReactNode {
  const [count, setCount] = useState(atATime);
  return (
    <>
      {values.slice(0, count).map(children)}
      {values.length > count && (
        <Button
          kind="quiet"
          label={`Show more of the ${values.length} ${noun}`}
          onPress={() => setCount(count + atATime)}
        />
      )}
    </>
  );
}
