import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { RATINGS } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import type { Format } from '@/i18n/format';
import type { LiveRun } from '@/state/liveRun';
import { TYPE, type TypeSize } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

interface RatingProps {
    live: LiveRun;
    figure: TypeSize;
    word: TypeSize;
}

const OUTCOMES = [...RATINGS, 'stray'] as const;

const byOutcome = <Value,>(
    valueOf: (outcome: (typeof OUTCOMES)[number]) => Value,
): Record<(typeof OUTCOMES)[number], Value> =>
    Object.fromEntries(OUTCOMES.map((outcome) => [outcome, valueOf(outcome)])) as never;

const sizes = StyleSheet.create(TYPE);
const useTones = themedSheet((palette) =>
    byOutcome((outcome) => ({ color: palette[outcome], fontVariant: ['tabular-nums' as const] })),
);

interface Words extends Pick<Format, 'signed'> {
    names: Record<(typeof OUTCOMES)[number], string>;
    unit: string;
}

/** A tap renders this at once, so it keeps to bare text, fixed styles and ready words. */
const LatestTap = ({
    live,
    figure,
    word,
    words,
}: RatingProps & { words: Words }): ReactElement | null => {
    const tones = useTones();
    const latest = useStore(live, (state) => (state.phase === 'gap' ? null : state.latest));
    if (latest === null) return null;
    if (latest === 'miss') {
        return (
            <Text
                allowFontScaling={false}
                style={[sizes[figure === 'small' ? figure : 'title'], tones.miss]}
            >
                {words.names.miss}
            </Text>
        );
    }
    const tone = tones[latest.rating];
    return (
        <>
            <Text allowFontScaling={false} style={[sizes[word], tone]}>
                {`${words.names[latest.rating]} `}
            </Text>
            <Text allowFontScaling={false} style={[sizes[figure], tone]}>
                {words.signed(latest.offsetMs)}
                <Text style={sizes[word]}>{` ${words.unit}`}</Text>
            </Text>
        </>
    );
};

/** The rating word and the signed offset. */
export const Rating = (props: RatingProps): ReactElement => {
    const { t, format } = useI18n();
    const words = useMemo(
        () => ({
            names: byOutcome((outcome) => t(`rating.${outcome}`)),
            unit: t('unit.ms'),
            signed: format.signed,
        }),
        [t, format],
    );
    return <LatestTap {...props} words={words} />;
};
