import { View } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

type Props<Option> = {
  title: string;
  options: readonly Option[];
  chosen: Option;
  labelOf(option: Option): string;
  onChoose(option: NoInfer<Option>): void;
  onClose(): void;
};

export function ChoiceSheet<Option extends string>({
  title,
  options,
  chosen,
  labelOf,
  onChoose,
  onClose,
}: Props<Option>) {
  return (
    <Sheet headed label={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === chosen}
            label={labelOf(option)}
            end={option === chosen && <Icon name="checkmark-circle" size={22} />}
            onPress={() => {
              onChoose(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
