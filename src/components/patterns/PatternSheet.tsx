import { Fragment, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { listedRhythms } from '@/core/patterns/ownRhythms';
import {
    isBuiltIn,
    PATTERN_GROUPS,
    PATTERN_IDS,
    patternOf,
    type PatternGroup,
    type PatternId,
} from '@/core/patterns/patterns';
import { asChoice } from '@/core/pro/access';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';
import { useRhythms } from '@/hooks/useStores';

import { Row } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';
import { ErrorText, Typography } from '../ui/Typography';
import { PatternRow } from './PatternRow';
import { usePatternStyles } from './styles';
import { useOpenRhythmEditor } from './useOpenRhythmEditor';
import { usePreview } from './usePreview';

export interface PatternChoice {
    chosen: PatternId;
    onChoose: (patternId: PatternId) => void;
    /** The tempo at which patterns are heard. */
    bpm: number;
    /** Whether the sheet leads to the editor of the player's own rhythms. */
    hasEditor?: boolean;
}

/** Every pattern, by group. Each can be heard here, a locked one too. */
export const PatternSheet = ({
    chosen,
    onChoose,
    bpm,
    hasEditor = false,
    onClose,
}: PatternChoice & { onClose: () => void }): ReactElement => {
    const st = usePatternStyles();
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const openEditor = useOpenRhythmEditor();
    const { isLocked, unlessLocked } = useLocks();
    const { width, fontScale } = useWindowDimensions();
    const preview = usePreview(bpm);
    const chosenRow = useRef<View>(null);
    const ownIds = listedRhythms(useRhythms((state) => state.items)).map(({ id }) => id);
    // A routine's step may hold a rhythm that has since been deleted.
    const ids = [...new Set([...PATTERN_IDS, ...ownIds, chosen])];
    const canEdit = !isLocked('editor');

    const closeAnd = (act: () => void) => (): void => {
        onClose();
        act();
    };
    const choose = (patternId: PatternId): void =>
        unlessLocked(asChoice({ patternId }), () => onChoose(patternId), {
            resumesAfterPurchase: true,
        });

    const row = (patternId: PatternId): ReactElement => {
        const name = format.pattern(patternId);
        const isChosen = patternId === chosen;
        const isPlaying = patternId === preview.playing;
        return (
            <View key={patternId} ref={isChosen ? chosenRow : undefined} collapsable={false}>
                <Row style={st.choice}>
                    <View style={st.fill}>
                        <PatternRow
                            patternId={patternId}
                            isStacked={width / fontScale < 360 || !isBuiltIn(patternId)}
                            icon={isChosen ? 'checkmark' : null}
                            role="radio"
                            aria-checked={isChosen}
                            testID={`pattern-${patternId}`}
                            onPress={closeAnd(() => choose(patternId))}
                        />
                    </View>
                    <View>
                        <RoundButton
                            isFilled={isPlaying}
                            icon={isPlaying ? 'stop' : 'volume-medium-outline'}
                            label={t(isPlaying ? 'preview.stop' : 'preview.play', { name })}
                            testID={`preview-${patternId}`}
                            onPress={() => preview.toggle(patternId)}
                        />
                        {hasEditor && !isBuiltIn(patternId) && (
                            <RoundButton
                                icon={canEdit ? 'create-outline' : 'eye-outline'}
                                label={t(canEdit ? 'routines.edit' : 'routines.view', { name })}
                                testID="rhythm-edit"
                                onPress={closeAnd(() =>
                                    navigation.navigate('RhythmEditor', { rhythmId: patternId }),
                                )}
                            />
                        )}
                    </View>
                </Row>
                {patternId === preview.failed && <ErrorText>{t('stopped.noAudio')}</ErrorText>}
            </View>
        );
    };
    const section = (group: PatternGroup): ReactElement | null => {
        const members = ids.filter((patternId) => patternOf({ patternId }).group === group);
        if (members.length === 0 && !hasEditor) return null;
        return (
            <Fragment key={group}>
                <Typography
                    size="strong"
                    tone="secondary"
                    role="heading"
                    aria-level={3}
                    testID="group-title"
                    style={st.section}
                >
                    {t(`patternGroup.${group}`)}
                </Typography>
                {members.map(row)}
            </Fragment>
        );
    };

    return (
        <Sheet title={t('common.pattern')} opensAt={chosenRow} onClose={onClose}>
            {PATTERN_GROUPS.map(section)}
            {hasEditor && (
                <PillButton
                    icon={canEdit ? 'add' : 'lock-closed'}
                    label={t('rhythm.new')}
                    testID="rhythm-new"
                    onPress={closeAnd(openEditor)}
                />
            )}
        </Sheet>
    );
};
