import { Fragment, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { PATTERN_IDS, type PatternId } from '@/core/patterns/patterns';
import { DEFAULT_SETUP } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';
import { useIsSideBySide } from '@/hooks/useIsShort';
import { useLocks } from '@/hooks/useLocks';

import { Row } from '../ui/containers';
import { ListRow } from '../ui/ListRow';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';
import type { TouchableProps } from '../ui/Touchable';
import { ErrorText } from '../ui/Typography';
import { PatternSketch } from './PatternSketch';
import { usePatternStyles } from './styles';
import { usePreview } from './usePreview';

interface PatternRowProps extends TouchableProps {
    patternId: PatternId;
    icon: 'chevron-down' | 'checkmark' | null;
    /** Whether the sketch goes under the words, for want of room beside them. */
    isStacked: boolean;
}

const PatternRow = ({ patternId, isStacked, ...rest }: PatternRowProps): ReactElement => {
    const { format } = useI18n();
    return (
        <ListRow
            title={format.pattern(patternId)}
            detail={format.patternFeel(patternId)}
            leading={!isStacked && <PatternSketch patternId={patternId} width={68} />}
            isLocked={useLocks().isLocked({ patternId })}
            {...rest}
        >
            {isStacked && <PatternSketch patternId={patternId} width={120} />}
        </ListRow>
    );
};

interface PatternPickerProps {
    chosen: PatternId;
    onChoose: (patternId: PatternId) => void;
    /** The tempo at which patterns are heard. */
    bpm?: number;
    testID: string;
}

/** The chosen pattern, which opens a sheet of them all. Each can be heard there, a locked one too. */
export const PatternPicker = ({
    chosen,
    onChoose,
    bpm = DEFAULT_SETUP.bpm,
    testID,
}: PatternPickerProps): ReactElement => {
    const st = usePatternStyles();
    const { t, format } = useI18n();
    const { unlessLocked } = useLocks();
    const { width, fontScale } = useWindowDimensions();
    const isSideBySide = useIsSideBySide();
    const preview = usePreview(bpm);
    const [isOpen, setIsOpen] = useState(false);
    const open = (): void => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    const close = (): void => {
        preview.stop();
        setIsOpen(false);
    };
    const choose = (patternId: PatternId): void => {
        close();
        unlessLocked({ patternId }, () => onChoose(patternId), { resumesAfterPurchase: true });
    };

    const choice = (patternId: PatternId): ReactElement => {
        const isPlaying = patternId === preview.playing;
        return (
            <Fragment key={patternId}>
                <Row style={st.choice}>
                    <View style={st.fill}>
                        <PatternRow
                            patternId={patternId}
                            isStacked={width / fontScale < 360}
                            icon={patternId === chosen ? 'checkmark' : null}
                            role="radio"
                            aria-checked={patternId === chosen}
                            testID={`pattern-${patternId}`}
                            onPress={() => choose(patternId)}
                        />
                    </View>
                    <RoundButton
                        isFilled={isPlaying}
                        icon={isPlaying ? 'stop' : 'volume-medium-outline'}
                        label={t(isPlaying ? 'preview.stop' : 'preview.play', {
                            name: format.pattern(patternId),
                        })}
                        testID={`preview-${patternId}`}
                        onPress={() => preview.toggle(patternId)}
                    />
                </Row>
                {patternId === preview.failed && <ErrorText>{t('stopped.noAudio')}</ErrorText>}
            </Fragment>
        );
    };

    return (
        <>
            <PatternRow
                patternId={chosen}
                isStacked={isSideBySide || width / fontScale < 300}
                icon="chevron-down"
                accessibilityHint={t('common.pattern')}
                testID={testID}
                onPress={open}
            />
            {isOpen && (
                <Sheet title={t('common.pattern')} onClose={close}>
                    {PATTERN_IDS.map(choice)}
                </Sheet>
            )}
        </>
    );
};
