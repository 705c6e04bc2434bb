import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { Choice, type Option } from '@/components/ui/choices';
import { FieldFrame, type FieldProps } from '@/components/ui/field-frame';
import type { IconName } from '@/components/ui/icon';

export type ChoiceOption<Value extends string> = Option<Value> & {
  description?: string;
  icon?: IconName;
};

export type ChoiceFieldProps<Value extends string> = FieldProps & {
  options: readonly ChoiceOption<Value>[];
  value: Value | '';
  onChange: (value: Value) => void;
};

export function ChoiceList<Value extends string>(props: ChoiceFieldProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <RowGroup>
        {props.options.map(({ value, label, description, icon }) => (
          <Choice
            key={value}
            variant="row"
            icon={icon}
            title={label}
            description={description}
            isSelected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** Shows every option in the form. SelectField shows them in a sheet. */
export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...props}>
      <ChoiceList {...props} />
    </FieldFrame>
  );
}
