import type { ReactElement } from 'react';

import { Typography } from './Typography';
import { Icon } from './Icon';
import { Wrap } from './containers';
import { useUiStyles } from './styles';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> {
    label: string;
    options: readonly Value[];
    chosen: Value;
    nameOf: (value: Value) => string;
    onChoose: (value: Value) => void;
    /** Each chip's testID is this, a hyphen and its value. */
    testID: string;
}

/** Paper's Chip cuts its label at one line, and on the web cannot tell a screen reader that it is chosen. */
export const ChoiceChips = <Value extends string | number | boolean | null>({
    label,
    options,
    chosen,
    nameOf,
    onChoose,
    testID,
}: ChoiceChipsProps<Value>): ReactElement => {
    const st = useUiStyles();
    const tabStop = options.includes(chosen) ? chosen : options[0];
    return (
        <Wrap role="radiogroup" aria-label={label}>
            {options.map((value) => (
                <Touchable
                    key={String(value)}
                    role="radio"
                    chip={{ isTabStop: value === tabStop }}
                    aria-checked={value === chosen}
                    aria-label={nameOf(value)}
                    testID={`${testID}-${value ?? 'system'}`}
                    onPress={() => onChoose(value)}
                    style={[st.chip, value === chosen && st.chosenChip]}
                    contentStyle={st.chipContent}
                >
                    {value === chosen && <Icon name="checkmark" tone="ink" size={16} />}
                    <Typography size="small" tone={value === chosen ? 'ink' : 'text'}>
                        {nameOf(value)}
                    </Typography>
                </Touchable>
            ))}
        </Wrap>
    );
};
