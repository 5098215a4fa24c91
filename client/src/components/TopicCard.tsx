import type { ComponentProps } from 'react';
import { AdaptiveRow } from './AdaptiveRow';
import { Card } from './Card';
import { Medallion } from './Medallion';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Medallion>, 'size'> {
  title: string;
  text: string;
}

/** One section of a read-only information page. */
export function TopicCard({ title, text, ...medallionProps }: Props) {
  return (
    <Card>
      <AdaptiveRow leading={<Medallion {...medallionProps} size={44} />}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </AdaptiveRow>
      <Text>{text}</Text>
    </Card>
  );
}
