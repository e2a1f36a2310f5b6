import type { ReactElement, ReactNode } from 'react';

import { Fill, Row } from '../basics/Flex';
import { Typography } from '../basics/Typography';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <Row>
      <Fill>
        <Typography role="heading" variant="subheading">
          {title}
        </Typography>
      </Fill>
      {action}
    </Row>
  );
}
