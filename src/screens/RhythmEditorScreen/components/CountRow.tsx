import isEqual from 'fast-deep-equal';
import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { View } from 'react-native';

import { countName } from '@/components/patterns/countName';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Meter } from '@/core/patterns/rhythm';
import {
    withNextSign,
    withSplit,
    type Cell,
    type CellPlace,
    type RhythmDraft,
} from '@/core/patterns/rhythmDraft';
import { METER_LIMITS } from '@/core/patterns/rhythmText';
import { useI18n } from '@/hooks/useI18n';

import { useRhythmStyles } from '../styles';
import { Stepper } from './Stepper';

interface CountRowProps {
    meter: Meter;
    cells: Cell[];
    onChange: Dispatch<SetStateAction<RhythmDraft>>;
}

const SIGN_KEYS = { '-': 'rhythm.rest', x: 'rhythm.note', X: 'rhythm.accent' } as const;

const Count = ({ meter, cells, onChange }: CountRowProps): ReactElement => {
    const st = useRhythmStyles();
    const { t } = useI18n();
    const placeOf = (cell: CellPlace): string =>
        t('note.inBar', { note: countName(t, meter, cell), bar: cell.bar + 1 });
    const place = placeOf(cells[0]);
    return (
        <Stepper
            value={cells.length}
            limits={{ min: 1, max: METER_LIMITS[meter.meterDen].cells }}
            labels={{
                fewer: t('rhythm.fewerCells', { place }),
                more: t('rhythm.moreCells', { place }),
            }}
            onChange={(split) => onChange((draft) => withSplit(draft, cells[0], split))}
            testID="rhythm-split"
        >
            {cells.map((cell) => {
                const { sign, count, subdivision } = cell;
                return (
                    <Touchable
                        key={subdivision}
                        aria-label={t(SIGN_KEYS[sign], { place: placeOf(cell) })}
                        testID="rhythm-cell"
                        style={[
                            st.cell,
                            sign === 'x' && st.noteCell,
                            sign === 'X' && st.accentCell,
                        ]}
                        contentStyle={st.cellContent}
                        onPress={() => onChange((draft) => withNextSign(draft, cell))}
                    >
                        {sign !== '-' && (
                            <View style={[st.stroke, sign === 'X' && st.accentStroke]} />
                        )}
                        <Typography
                            size={subdivision === 'beat' ? 'strong' : 'small'}
                            tone={sign === 'X' ? 'ink' : sign === 'x' ? 'text' : 'secondary'}
                            maxFontSizeMultiplier={1.3}
                        >
                            {subdivision === 'beat' ? count : t(`count.${subdivision}`)}
                        </Typography>
                    </Touchable>
                );
            })}
        </Stepper>
    );
};

/** The cells of one count, between the buttons that split it. A press redraws its own count alone. */
export const CountRow = memo(Count, isEqual);
