import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useI18n } from '@/hooks/useI18n';
import { CARD_RADIUS, TYPE } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import type { TempoTyping } from './useTypedTempo';

/** Far more than any tempo needs. Laying out a huge paste would freeze the screen. */
const FIELD_LENGTH = 60;

const useStyles = themedSheet((palette) => ({
    place: { flex: 1, minWidth: 0, minHeight: 68, borderRadius: CARD_RADIUS },
    centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    figure: { borderBottomWidth: 1, borderColor: palette.outline },
    field: {
        ...TYPE.result,
        textAlign: 'center',
        color: palette.text,
        borderWidth: 2,
        borderColor: palette.accent,
        backgroundColor: palette.ground,
    },
}));

/** The large figure, which turns into a field when it is pressed. */
export const TempoFigure = ({
    bpm,
    typing,
}: {
    bpm: number;
    typing: TempoTyping;
}): ReactElement => {
    const st = useStyles();
    const { t, format } = useI18n();
    return typing.text === null ? (
        <Touchable
            aria-label={t('tempo.type', { tempo: format.tempo(bpm) })}
            testID="tempo-type"
            style={st.place}
            contentStyle={st.centred}
            onPress={typing.open}
        >
            <Typography size="large" testID="tempo-value" style={st.figure}>
                {bpm}
            </Typography>
        </Touchable>
    ) : (
        <TextInput
            autoFocus
            selectTextOnFocus
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={FIELD_LENGTH}
            maxFontSizeMultiplier={1}
            aria-label={t('common.tempo')}
            aria-invalid={typing.mistake !== null}
            testID="tempo-input"
            value={typing.text}
            style={[st.place, st.field]}
            onChangeText={typing.change}
            onSubmitEditing={typing.finish}
            onBlur={typing.finish}
        />
    );
};
