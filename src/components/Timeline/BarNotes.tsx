import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { barClicks, type ClickOn } from '@/core/schedule/clickOptions';
import { countsOf } from '@/core/patterns/counting';
import type { Pattern } from '@/core/patterns/patterns';
import { notesInBar } from '@/core/patterns/rhythm';
import { useI18n } from '@/hooks/useI18n';
import { CHART_FONT } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';

import { dot, upright } from '../charts/marks';
import { restSigns } from '../patterns/restSigns';
import { OVERHANG, xInBar, type Geometry } from './geometry';
import { bracket, capsule } from './shapes';

interface BarNotesProps {
    pattern: Pattern;
    geometry: Geometry;
    clickOn?: ClickOn;
    isSilent?: boolean;
    /** Of the run, from 0. */
    bar: number;
    isNumbered?: boolean;
}

const BAR_LINE_TOP = 10;

const Drawing = ({
    pattern,
    geometry,
    clickOn,
    isSilent = false,
    bar,
    isNumbered = false,
}: BarNotesProps): ReactElement => {
    const palette = usePalette();
    const { t } = useI18n();
    const { barWidth, barLineGap, noteWidth, fontSize, base, countY, height } = geometry;
    const xOf = (quarters: number): number => xInBar(geometry, quarters);
    const clicks = isSilent
        ? []
        : barClicks(pattern, bar, clickOn).filter(({ accent }) => accent !== 'tick');
    const doesClick = (at: number): boolean => clicks.some(({ quarters }) => quarters === at);

    const notes = notesInBar(pattern, bar).map(({ quarters, isAccent }) => {
        const top = isAccent ? geometry.accentTop : geometry.plainTop;
        return {
            colour: quarters === 0 ? palette.accent : isAccent ? palette.text : palette.secondary,
            isHollow: !doesClick(quarters),
            path: capsule(xOf(quarters), top, base, noteWidth - (isAccent ? 1 : 3)),
        };
    });
    // Notes that look alike share one path.
    const looks = notes.filter(
        (note, position) =>
            position ===
            notes.findIndex((one) => one.colour === note.colour && one.isHollow === note.isHollow),
    );

    const counts = countsOf(pattern, bar);
    const brackets = [...new Set(counts.map(({ group }) => group))]
        .map((group) => counts.filter((count) => count.group === group))
        .filter((members) => members.length > 1)
        .map((members) =>
            bracket(
                xOf(members[0].quarters) - noteWidth / 2,
                xOf(members[members.length - 1].quarters) + noteWidth / 2,
                geometry.bracketY,
            ),
        );
    const restReach = Math.min(0.36 * (base - geometry.plainTop), geometry.tightestStep);
    const rests = restSigns(pattern, bar, { xOf, y: base - 8 - restReach, reach: restReach });
    const clickedRests = counts
        .filter(({ isRest, quarters }) => isRest && doesClick(quarters))
        .map(({ quarters }) => dot(xOf(quarters), base - 2, 2));
    const spoken = counts.filter(({ says }) => typeof says === 'number' || geometry.hasSyllables);
    const barLineX = OVERHANG - barLineGap;
    const textY = countY + fontSize * 0.35;

    return (
        <Svg width={barWidth + 2 * OVERHANG} height={height}>
            <Path
                d={upright(barLineX, BAR_LINE_TOP, base + 4) + brackets.join('')}
                stroke={palette.outline}
                strokeWidth={2}
                strokeLinecap="round"
                fill="none"
            />
            {looks.map(({ colour, isHollow }) => (
                <Path
                    key={`${colour}${isHollow}`}
                    testID={isHollow ? 'unclicked-notes' : 'clicked-notes'}
                    d={notes
                        .filter((note) => note.colour === colour && note.isHollow === isHollow)
                        .map(({ path }) => path)
                        .join('')}
                    stroke={colour}
                    strokeWidth={1.5}
                    fill={isHollow ? 'none' : colour}
                />
            ))}
            {rests !== '' && (
                <Path
                    testID="rests"
                    d={rests}
                    stroke={palette.secondary}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    fill="none"
                />
            )}
            {clickedRests.length > 0 && <Path d={clickedRests.join('')} fill={palette.secondary} />}
            <Path d={dot(OVERHANG, countY, fontSize * 0.72)} fill={palette.sand} />
            {isNumbered && (
                <Text
                    x={barLineX + 6}
                    y={BAR_LINE_TOP + 10}
                    fontSize={12}
                    fontFamily={CHART_FONT}
                    fill={palette.secondary}
                >
                    {bar + 1}
                </Text>
            )}
            {spoken.map(({ quarters, says, isRest }) => {
                const isStressed = typeof says === 'number' && !isRest;
                const isStrong = isStressed && (says === 1 || pattern.grouping.length === 1);
                return (
                    <Text
                        key={quarters}
                        testID="count"
                        x={xOf(quarters)}
                        y={textY}
                        textAnchor="middle"
                        fontSize={isStressed ? fontSize : fontSize - 2}
                        fontFamily={CHART_FONT}
                        fontWeight={isStrong ? '700' : '400'}
                        fill={
                            quarters === 0
                                ? palette.ink
                                : isStrong
                                  ? palette.text
                                  : palette.secondary
                        }
                    >
                        {typeof says === 'number' ? says : t(`count.${says}`)}
                    </Text>
                );
            })}
        </Svg>
    );
};

/** One bar as it is written: its bar line, notes, rests, counts and brackets. A note that does not click is hollow. */
export const BarNotes = memo(Drawing);
