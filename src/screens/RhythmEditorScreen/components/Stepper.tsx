import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/containers';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Limits } from '@/core/schedule/setup';

import { useRhythmStyles } from '../styles';

interface StepperProps {
    value: number;
    limits: Limits;
    labels: Record<'fewer' | 'more', string>;
    onChange: (value: number) => void;
    /** The buttons' testIDs are this and `-fewer` or `-more`. */
    testID: string;
    /** Shows the value. */
    children: ReactNode;
}

export const Stepper = ({
    value,
    limits,
    labels,
    onChange,
    testID,
    children,
}: StepperProps): ReactElement => {
    const st = useRhythmStyles();
    return (
        <Row style={st.stepper}>
            <RoundButton
                icon="remove"
                label={labels.fewer}
                isDisabled={value <= limits.min}
                testID={`${testID}-fewer`}
                onPress={() => onChange(value - 1)}
            />
            <View style={st.stepperValue}>{children}</View>
            <RoundButton
                icon="add"
                label={labels.more}
                isDisabled={value >= limits.max}
                testID={`${testID}-more`}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    );
};
