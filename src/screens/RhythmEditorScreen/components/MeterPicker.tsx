import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { Meter } from '@/core/patterns/rhythm';
import { groupingsOf, meterOf, METERS, meterText, signatureText } from '@/core/patterns/rhythmText';
import { useI18n } from '@/hooks/useI18n';

import { useRhythmStyles } from '../styles';

interface MeterPickerProps {
    meter: Meter;
    onChange: (meter: Meter) => void;
}

interface MeterChipsProps extends MeterPickerProps {
    label: string;
    meters: readonly Meter[];
    nameOf: (meter: Meter) => string;
    testID: string;
}

const MeterChips = ({
    meter,
    meters,
    nameOf,
    onChange,
    ...chips
}: MeterChipsProps): ReactElement => {
    const names = meters.map(nameOf);
    return (
        <ChoiceChips
            {...chips}
            options={names}
            chosen={nameOf(meter)}
            nameOf={String}
            onChoose={(name) => name !== nameOf(meter) && onChange(meters[names.indexOf(name)])}
        />
    );
};

/** The meter, which opens a sheet of them all, with the ways to group its eighths. */
export const MeterPicker = (picker: MeterPickerProps): ReactElement => {
    const st = useRhythmStyles();
    const { t } = useI18n();
    const [isOpen, setIsOpen] = useState(false);
    const { meter } = picker;
    const groupings = meter.meterDen === 8 ? groupingsOf(meter.meterNum) : [];
    const open = (): void => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    return (
        <>
            <ListRow
                title={meterText(meter)}
                detail={t('rhythm.meter')}
                icon="chevron-down"
                testID="rhythm-meter"
                onPress={open}
            />
            {isOpen && (
                <Sheet title={t('rhythm.meter')} onClose={() => setIsOpen(false)}>
                    <MeterChips
                        {...picker}
                        label={t('rhythm.meter')}
                        meters={METERS}
                        nameOf={signatureText}
                        testID="meter"
                    />
                    {groupings.length > 1 && (
                        <>
                            <Typography size="strong" style={st.groupingTitle}>
                                {t('rhythm.grouping')}
                            </Typography>
                            <MeterChips
                                {...picker}
                                label={t('rhythm.grouping')}
                                meters={groupings.map((grouping) => meterOf(grouping, 8))}
                                nameOf={({ grouping }) => grouping.join('+')}
                                testID="grouping"
                            />
                        </>
                    )}
                </Sheet>
            )}
        </>
    );
};
