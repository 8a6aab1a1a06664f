import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { PATTERN_IDS, PATTERNS, type PatternId } from '@/core/patterns';
import { useLocks } from '@/hooks/useLocks';
import { useI18n } from '@/hooks/useI18n';

import { ListRow } from '../ui/ListRow';
import type { TouchableProps } from '../ui/Touchable';
import { Sheet } from '../ui/Sheet';
import { PatternSketch } from './PatternSketch';

interface PatternRowProps extends TouchableProps {
    patternId: PatternId;
    icon: 'chevron-down' | 'checkmark' | null;
}

const PatternRow = ({ patternId, ...rest }: PatternRowProps): ReactElement => {
    const { t } = useI18n();
    const { grouping } = PATTERNS[patternId];
    return (
        <ListRow
            title={t(`pattern.${patternId}`)}
            detail={grouping.length > 1 ? grouping.join('+') : undefined}
            leading={<PatternSketch patternId={patternId} />}
            isLocked={useLocks().isLocked({ patternId })}
            {...rest}
        />
    );
};

interface PatternPickerProps {
    chosen: PatternId;
    onChoose: (patternId: PatternId) => void;
    testID: string;
}

/** The chosen pattern, which opens a sheet of them all. */
export const PatternPicker = ({ chosen, onChoose, testID }: PatternPickerProps): ReactElement => {
    const { t } = useI18n();
    const { unlessLocked } = useLocks();
    const [isOpen, setIsOpen] = useState(false);
    const open = (): void => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    const choose = (patternId: PatternId): void => {
        setIsOpen(false);
        unlessLocked({ patternId }, () => onChoose(patternId));
    };
    return (
        <>
            <PatternRow
                patternId={chosen}
                icon="chevron-down"
                accessibilityHint={t('common.pattern')}
                testID={testID}
                onPress={open}
            />
            {isOpen && (
                <Sheet title={t('common.pattern')} onClose={() => setIsOpen(false)}>
                    {PATTERN_IDS.map((patternId) => (
                        <PatternRow
                            key={patternId}
                            patternId={patternId}
                            icon={patternId === chosen ? 'checkmark' : null}
                            role="radio"
                            aria-checked={patternId === chosen}
                            testID={`pattern-${patternId}`}
                            onPress={() => choose(patternId)}
                        />
                    ))}
                </Sheet>
            )}
        </>
    );
};
