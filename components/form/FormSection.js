// A Section spaced for fields.
import { GAP } from '../../constants/layout';
import { Section } from '../kit';

export function FormSection(props) {
  return <Section gap={GAP} {...props} />;
}
