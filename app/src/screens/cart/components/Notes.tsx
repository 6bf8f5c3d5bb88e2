import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';

/** A banner over a few lines of text; nothing without any. */
export function Notes({
  title,
  tone,
  lines,
}: {
  title: string;
  tone: 'brand' | 'warning';
  lines: string[];
}) {
  return lines.length > 0 ? (
    <Banner tone={tone} title={title}>
      {lines.map((line, index) => (
        <Text key={index} variant="small">
          {line}
        </Text>
      ))}
    </Banner>
  ) : null;
}
