import { Children } from 'react';
import { ListGroup } from './ListGroup';
import { Section } from './Section';
import { Footnote } from './Footnote';

/** A titled ListGroup. It renders nothing without rows, since the model may leave a list empty. */
export function ListSection({ title, accessory, footnote, children }) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Section title={title} accessory={accessory}>
      <ListGroup>{children}</ListGroup>
      {footnote && <Footnote text={footnote} />}
    </Section>
  );
}
