import type { ComponentProps } from 'react';
import { Card } from './Card';
import { Medallion } from './Medallion';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Medallion>, 'size'> {
  title: string;
  text: string;
}

/** One section of a read-only information page. */
export function TopicCard({ title, text, ...medallionProps }: Props) {
  return (
    <Card>
      <Row>
        <Medallion {...medallionProps} size={44} />
        <Fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Fill>
      </Row>
      <Text>{text}</Text>
    </Card>
  );
}
