import type { ReactElement } from 'react';

import { Choice } from './Choice';

type Primitive = string | number | boolean;

interface PropertyChoiceProps<Key extends string, Fake extends Record<Key, Primitive>> {
  label: string;
  fake: Fake;
  property: Key;
  values: readonly Fake[Key][];
}

/** A choice that sets one property of a fake. */
export function PropertyChoice<Key extends string, Fake extends Record<Key, Primitive>>({
  label,
  fake,
  property,
  values,
}: PropertyChoiceProps<Key, Fake>): ReactElement {
  return (
    <Choice
      label={label}
      values={values}
      initialValue={fake[property]}
      onChange={(value) => Object.assign(fake, { [property]: value })}
    />
  );
}
