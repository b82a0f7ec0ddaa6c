import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/ui';

const MIN_FIELD_WIDTH = 88;

/** Short fields side by side. With large text they stack. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => (
        <Column fill style={{ minWidth: MIN_FIELD_WIDTH * fontScale }}>
          {child}
        </Column>
      ))}
    </Row>
  );
}
