import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useI18n } from '@/hooks/useI18n';
import { useIsSideBySide } from '@/hooks/useIsShort';

import { PatternRow } from './PatternRow';
import { PatternSheet, type PatternChoice } from './PatternSheet';

/** The chosen pattern, which opens a sheet of them all. */
export const PatternPicker = ({
    testID,
    ...choice
}: PatternChoice & { testID: string }): ReactElement => {
    const { t } = useI18n();
    const { width, fontScale } = useWindowDimensions();
    const isSideBySide = useIsSideBySide();
    const [isOpen, setIsOpen] = useState(false);
    const open = (): void => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    return (
        <>
            <PatternRow
                patternId={choice.chosen}
                isStacked={isSideBySide || width / fontScale < 300}
                icon="chevron-down"
                accessibilityHint={t('common.pattern')}
                testID={testID}
                onPress={open}
            />
            {isOpen && <PatternSheet {...choice} onClose={() => setIsOpen(false)} />}
        </>
    );
};
