import { useState, type ReactElement } from 'react';
import { Chip } from 'react-native-paper';

import { MeasuredList } from '@/components/layout/MeasuredList';
import { Typography, Hint } from '@/components/ui/Typography';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Column, Card } from '@/components/ui/containers';
import { recordKey, type PatternRecords } from '@/core/progress/records';
import { gradeOf } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { CARD_INSET } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';

import { useStatsStyles } from '../styles';

/** More would push the charts far down the screen. */
const FOLDED_PATTERNS = 2;

export const RecordsPanel = ({ records }: { records: PatternRecords[] }): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useI18n();
    const { ripple } = usePalette();
    // A row that scrolls sideways sets no limit, so a tile's words would never wrap.
    const [maxWidth, onLayout] = useMeasuredWidth(CARD_INSET);
    const [isUnfolded, setIsUnfolded] = useState(false);
    const shown = isUnfolded ? records : records.slice(0, FOLDED_PATTERNS);
    return (
        <Card title={t('stats.records')}>
            {records.length === 0 && <Hint>{t('stats.noRecords')}</Hint>}
            {shown.map(({ patternId, records: bests }) => (
                <Column key={patternId} style={st.records} onLayout={onLayout}>
                    <Typography size="strong">{format.pattern(patternId)}</Typography>
                    <MeasuredList
                        horizontal
                        tabIndex={0}
                        data={bests}
                        initialNumToRender={4}
                        windowSize={2}
                        keyExtractor={({ setup }) => recordKey(setup)}
                        drawItem={({ setup, accuracyPct }) => (
                            <Figure
                                label={`${format.tempo(setup.bpm)} · ${gradeOf(accuracyPct)}`}
                                value={format.accuracy(accuracyPct)}
                                note={format.clickOptions(setup) || undefined}
                                style={[st.record, { maxWidth }]}
                                testID={`record-${recordKey(setup)}`}
                            />
                        )}
                    />
                </Column>
            ))}
            {records.length > FOLDED_PATTERNS && (
                <Chip
                    mode="outlined"
                    icon={({ size }) => (
                        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={size} />
                    )}
                    rippleColor={ripple}
                    style={st.fold}
                    textStyle={st.foldText}
                    testID="records-fold"
                    onPress={() => setIsUnfolded(!isUnfolded)}
                >
                    {isUnfolded
                        ? t('stats.fewerRecords')
                        : t('stats.allRecords', { patterns: records.length })}
                </Chip>
            )}
        </Card>
    );
};
