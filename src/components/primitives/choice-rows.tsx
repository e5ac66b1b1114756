import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './icon';
import { ListRow, RowGroup } from './list-row';

export interface Option<Value> {
    value: Value;
    title: string;
}

export interface ChooserProps<Value, Shown = Option<Value>> {
    /** Names the group for screen readers. */
    label: string;
    options: Shown[];
    chosen: Value;
    onChoose: (value: Value) => void;
}

type RowOption<Value> = Option<Value> & { detail?: string; testID?: string };

/** A rounded list of which one row is chosen. */
export function ChoiceRows<Value>(props: ChooserProps<Value, RowOption<Value>>) {
    const { label, options, chosen, onChoose } = props;
    return (
        <RowGroup role="radiogroup" aria-label={label}>
            {options.map(({ value, ...row }) => (
                <ListRow
                    key={String(value)}
                    {...row}
                    role="radio"
                    aria-checked={value === chosen}
                    onPress={() => onChoose(value)}
                    trailing={
                        <Icon
                            icon={value === chosen ? CircleCheck : Circle}
                            color={value === chosen ? 'highlight' : 'mark'}
                            size={24}
                        />
                    }
                />
            ))}
        </RowGroup>
    );
}
