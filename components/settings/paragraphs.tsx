import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export function Paragraphs({ texts }: { texts: string[] }) {
  return (
    <Card>
      {texts.map((text) => (
        <Text key={text} selectable>
          {text}
        </Text>
      ))}
    </Card>
  );
}
